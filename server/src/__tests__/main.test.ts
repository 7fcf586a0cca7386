import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { Client } from "pg";

import { createPurchaseApi } from "@/services/purchaseApi";

import { createTestEnvironment } from "./support/environment";
import { createScratchDatabase, type ScratchDatabase } from "./support/scratchDatabase";

// This process is configured with the stores' real URLs, so no test here may send it a receipt.

const SERVER_DIRECTORY = path.join(__dirname, "..", "..");
const environment = createTestEnvironment();

let database: ScratchDatabase;
let serverProcess: ChildProcess;

beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(async () => {
  serverProcess.kill("SIGKILL");
  await database.drop();
});
afterAll(() => environment.removeFiles());

function spawnServer(overrides: NodeJS.ProcessEnv = {}) {
  const env = { ...process.env, ...environment.variables, DATABASE_URL: database.url, HOST: "127.0.0.1", PORT: "0" };
  serverProcess = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { ...env, ...overrides },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const lines = createInterface({ input: serverProcess.stdout! })[Symbol.asyncIterator]();

  async function waitForMessage(prefix: string): Promise<string> {
    const { done, value } = await lines.next();
    if (done) throw new Error(`The server exited without logging "${prefix}"`);
    const { msg } = JSON.parse(value);
    return msg.startsWith(prefix) ? msg.slice(prefix.length) : waitForMessage(prefix);
  }

  return {
    exitCode: once(serverProcess, "close").then(([code]) => code),
    waitForMessage,
    waitForUrl: () => waitForMessage("Server listening at "),
  };
}

it("serves the price from its settings", async () => {
  const client = createPurchaseApi(await spawnServer().waitForUrl());
  expect(await client.getPrice()).toEqual({ status: "ok", value: { price: 14.99, currency: "EUR" } });
});

it("exits with code 1 and the name of a missing setting", async () => {
  const server = spawnServer({ APPLE_KEY_ID: undefined });
  expect(await server.waitForMessage("Invalid settings: ")).toBe("APPLE_KEY_ID is not set");
  expect(await server.exitCode).toBe(1);
});

it("exits with code 1 when the database refuses connections", async () => {
  await database.blockConnections();
  expect(await spawnServer().exitCode).toBe(1);
});

it.each(["SIGTERM", "SIGINT"] as const)(
  "finishes a request in progress and exits with code 0 on %s",
  async (signal) => {
    const server = spawnServer();
    const url = await server.waitForUrl();
    const lockClient = new Client(database.url);
    await lockClient.connect();
    await lockClient.query("BEGIN; LOCK TABLE purchases");
    // fetch keeps its connection open after the response, as a reverse proxy does.
    const response = fetch(`${url}/entitlement/restore`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ installId: randomUUID(), purchaseId: "unknown" }),
    });
    await server.waitForMessage("incoming request");

    serverProcess.kill(signal);
    await server.waitForMessage("Shutting down");
    await lockClient.end();

    expect(await (await response).json()).toMatchObject({ code: "purchase_unknown" });
    expect(await server.exitCode).toBe(0);
  },
);
