// URLs hold what riders search for, and a driver's error may quote a row, so neither is logged.
const serializers = {
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  req: ({ method }) => ({ method }),
};

export const loggerOptions = (settings, logger) =>
  logger === false ? false : { level: settings.logLevel, serializers, ...logger };

export function logResponse(request, reply, done) {
  const { statusCode: status, elapsedTime } = reply;
  const level = status >= 400 ? 'info' : 'debug';
  if (request.log.isLevelEnabled?.(level)) {
    const { method, routeOptions } = request;
    request.log[level](
      { method, route: routeOptions.url, status, ms: Math.round(elapsedTime) },
      'answered',
    );
  }
  done();
}
