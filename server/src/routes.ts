import type { FastifyInstance } from "fastify";
import * as v from "valibot";

import { type PriceResponse, PURCHASE_PATHS, restoreRequestSchema, verifyRequestSchema } from "@/contract/purchase";

import { enforceDeadline } from "./deadline";
import { type EntitlementDependencies, restoreEntitlement, verifyEntitlement } from "./entitlements";
import { RefusalError } from "./errors";

export interface RouteOptions extends EntitlementDependencies {
  price: PriceResponse;
}

export async function registerRoutes(app: FastifyInstance, { price, pool, stores }: RouteOptions) {
  app.get("/health", { config: { rateLimit: false }, logLevel: "warn" }, async () => {
    await enforceDeadline(pool.query("SELECT 1"));
    return { status: "ok" };
  });

  app.get(PURCHASE_PATHS.price, async () => price);

  app.post(PURCHASE_PATHS.verify, async ({ body }) =>
    enforceDeadline(verifyEntitlement({ pool, stores }, parseBody(verifyRequestSchema, body))),
  );

  app.post(PURCHASE_PATHS.restore, async ({ body }) =>
    enforceDeadline(restoreEntitlement({ pool, stores }, parseBody(restoreRequestSchema, body))),
  );
}

function parseBody<T>(schema: v.GenericSchema<unknown, T>, body: unknown): T {
  const result = v.safeParse(schema, body);
  if (result.success) return result.output;
  // Valibot's own message quotes the input, which can be a receipt.
  throw new RefusalError("invalid_request", `${v.getDotPath(result.issues[0]) ?? "body"} is missing or invalid`);
}
