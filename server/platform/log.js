import pino from 'pino';

const withoutQueries = (text) => text?.replaceAll(/(\/[^\s?]*)\?[^\s"']+/g, '$1');

/** Named fields alone: others hold a failed row, a connection's settings or an address's password. */
const describeError = ({ name, message, code, stack, cause }) => ({
  type: name,
  message: withoutQueries(message),
  code,
  stack: withoutQueries(stack),
  cause: cause?.code ?? withoutQueries(cause?.message),
});

/** JSON lines. A query may hold a signed link or a sign-on code, so none is written. */
export const createLog = (level, destination = process.stderr) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: describeError,
        req: ({ method, url }) => ({ method, url: withoutQueries(url) }),
        // Fastify words some of its own warnings with the request's whole address.
        msg: withoutQueries,
      },
    },
    destination,
  );
