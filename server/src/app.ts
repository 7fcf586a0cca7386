import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";

import { handleError, handleNotFound } from "./errorHandler";
import { registerRoutes, type RouteOptions } from "./routes";

const BODY_LIMIT_BYTES = 32 * 1024;
const RECEIVE_TIMEOUT_MS = 10_000;

export interface AppOptions extends RouteOptions {
  logger: FastifyBaseLogger;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header identifies the client. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
}

/** Builds the HTTP server. Closing it waits for the requests in progress and then ends `pool`. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { logger, trustedProxies, rateLimitPerMinute, ...routeOptions } = options;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  // close() ends only the connections that are idle at that moment, and waits for the keep-alive timeout of the rest.
  app.addHook("onSend", async (_request, reply) => {
    if (!app.server.listening) reply.header("connection", "close");
  });
  app.addHook("onClose", () => options.pool.end());
  await app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: "1 minute" });
  await app.register(registerRoutes, routeOptions);
  return app;
}
