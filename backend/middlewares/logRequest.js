/** Logs the route's pattern, never the URL: paths and queries hold tokens. */
export const logRequest = (request, response, next) => {
  const startedAtMs = performance.now();
  response.once('close', () => {
    request.app.locals.logger.info(
      {
        method: request.method,
        route: request.openapi?.openApiRoute ?? request.route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startedAtMs),
        userId: request.scope?.user.id,
      },
      response.writableFinished ? 'Request completed' : 'Request aborted',
    );
  });
  next();
};
