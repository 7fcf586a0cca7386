import { randomUUID } from "node:crypto";

import { auth } from "@googleapis/androidpublisher";
import type { Logger } from "pino";

import type { VerifyRequest } from "@/contract/purchase";
import { createPurchaseApi } from "@/services/purchaseApi";

import { type AppOptions, createApp } from "../../app";
import { openDatabase } from "../../database";
import { createLogger } from "../../logger";
import { createAppleStore } from "../../stores/apple";
import { createGoogleStore, GOOGLE_TRANSPORTER_OPTIONS } from "../../stores/google";
import { startFakeApple } from "./fakeApple";
import { startFakeGoogle } from "./fakeGoogle";
import { APP_ID, PRODUCT_ID } from "./identifiers";
import { createScratchDatabase } from "./scratchDatabase";

export type Backends = Awaited<ReturnType<typeof startBackends>>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts what the server depends on. `config` is plain data, so that it can be sent to another process. */
export async function startBackends() {
  const database = await createScratchDatabase();
  const [apple, google] = await Promise.all([startFakeApple(), startFakeGoogle()]);
  const config = {
    databaseUrl: database.url,
    appleUrl: apple.url,
    appleCredentials: apple.credentials,
    appleRootCertificate: apple.rootCertificate,
    googleUrl: google.url,
    googleTokenUrl: google.tokenApi.url,
  };
  return {
    database,
    apple,
    google,
    config,
    close: () => Promise.all([apple.close(), google.close(), database.drop()]),
  };
}

/** Starts the real app, with the real store libraries pointed at the loopback fakes. */
export async function startApp(config: Backends["config"], logger: Logger, overrides: Partial<AppOptions> = {}) {
  const apple = createAppleStore({
    credentials: config.appleCredentials,
    appAppleId: 1234567890,
    productId: PRODUCT_ID,
    rootCertificates: [config.appleRootCertificate],
    apiUrls: { Production: `${config.appleUrl}/Production`, Sandbox: `${config.appleUrl}/Sandbox` },
  });

  // The service account client has a fixed token URL. Its base class accepts one.
  const authClient = new auth.OAuth2({
    credentials: { refresh_token: "test" },
    endpoints: { oauth2TokenUrl: config.googleTokenUrl },
    transporterOptions: GOOGLE_TRANSPORTER_OPTIONS,
  });
  const google = createGoogleStore({
    authClient,
    packageName: APP_ID,
    productId: PRODUCT_ID,
    apiUrl: config.googleUrl,
  });

  const app = await createApp({
    logger,
    stores: { apple, google },
    pool: await openDatabase(config.databaseUrl, logger),
    price: { price: 14.99, currency: "USD" },
    trustedProxies: ["loopback"],
    rateLimitPerMinute: 1_000_000,
    ...overrides,
  });
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}

export function createVerifyRequest(receipt: string, overrides: Partial<VerifyRequest> = {}): VerifyRequest {
  return { installId: randomUUID(), purchaseId: "device-purchase-id", receipt, ...overrides };
}

/** Starts the backends and the app in this process, with the phone app's own client connected to it. */
export async function startTestServer(overrides?: Partial<AppOptions>) {
  const backends = await startBackends();
  const logLines: string[] = [];
  const app = await startApp(backends.config, createLogger({ write: (line) => logLines.push(line) }), overrides);
  const client = createPurchaseApi(app.url);

  const verifyReceipt = (receipt: string, requestOverrides?: Partial<VerifyRequest>) =>
    client.verifyPurchase(createVerifyRequest(receipt, requestOverrides));

  return {
    ...backends,
    url: app.url,
    client,
    logLines,
    verifyReceipt,
    /** Verifies `receipt` for a new install and returns the request that restores it. */
    async bindInstall(receipt: string) {
      const installId = randomUUID();
      const result = await verifyReceipt(receipt, { installId });
      if (result.status !== "ok") throw new Error(`Verification failed: ${JSON.stringify(result)}`);
      return { installId, purchaseId: result.value.purchaseId };
    },
    /** Sends a string `body` unchanged and any other as JSON. */
    postJson: (path: string, body: unknown, headers: Record<string, string> = {}) =>
      fetch(app.url + path, {
        method: "POST",
        headers: { "content-type": "application/json", ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body),
      }),
    async close() {
      await app.close();
      await backends.close();
    },
  };
}

/** Runs `runTest` against a server of its own. */
export async function withTestServer(overrides: Partial<AppOptions>, runTest: (server: TestServer) => Promise<void>) {
  const server = await startTestServer(overrides);
  await runTest(server).finally(server.close);
}
