/** Preloaded into a server process. Answers any message with its memory use. */
const MEGABYTE = 1024 ** 2;

process.on('message', () => {
  global.gc();
  const { external, heapUsed, rss } = process.memoryUsage();
  process.send({
    heapMegabytes: heapUsed / MEGABYTE,
    externalMegabytes: external / MEGABYTE,
    rssMegabytes: rss / MEGABYTE,
    peakRssMegabytes: process.resourceUsage().maxRSS / 1024,
  });
});

process.on('disconnect', () => process.exit(1));
