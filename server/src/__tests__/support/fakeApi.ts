import { setTimeout as sleep } from "node:timers/promises";

import Fastify, { type FastifyInstance } from "fastify";

export interface FakeResponse {
  status: number;
  body?: unknown;
}

/** "hang" never responds and "drop" closes the connection. `delayMs` postpones the normal response. */
export type Fault = FakeResponse | { delayMs: number } | "hang" | "drop";

/** Starts a loopback HTTP server that records request bodies. A fault applies to every request until it is cleared. */
export async function startFakeApi(registerRoutes: (app: FastifyInstance) => void) {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 32_768 } });
  const requestBodies: unknown[] = [];
  let fault: Fault | null = null;

  app.addHook("preHandler", async (request, reply) => {
    requestBodies.push(request.body);
    if (fault === null) return;
    if (fault === "drop") request.socket.destroy();
    if (typeof fault === "string") reply.hijack();
    else if ("delayMs" in fault) await sleep(fault.delayMs, undefined, { ref: false });
    else await reply.code(fault.status).send(fault.body);
  });
  registerRoutes(app);

  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    requestBodies,
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },
    close: () => app.close(),
  };
}
