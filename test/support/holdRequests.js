/** Leaves requests to `route` pending until the returned function is called. */
export const holdRequests = (server, route) => {
  let releaseRequests;
  const releasePromise = new Promise(resolve => {
    releaseRequests = resolve;
  });
  server.overrideRoute(route, { beforeHandling: () => releasePromise });
  return releaseRequests;
};
