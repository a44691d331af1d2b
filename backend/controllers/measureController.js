export const measureLot = async (request, response) => {
  const cancellation = new AbortController();
  response.on('close', () => cancellation.abort());
  response.json(
    await request.app.locals.autoMeasurer.measureLot(request.body, {
      signal: cancellation.signal,
    }),
  );
};
