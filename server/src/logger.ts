import type { FastifyRequest } from "fastify";
import { type DestinationStream, type Logger, pino } from "pino";

/**
 * Logs allow-listed fields only. The default serializers write the client's address, the full URL and every property
 * of an error, such as the row values in a PostgreSQL error's `detail`.
 */
export function createLogger(destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({ type: name, code, message, stack }),
  };
  return pino({ serializers }, destination);
}
