import { readFileSync } from "node:fs";
import path from "node:path";

import type { Pool } from "pg";
import { pino } from "pino";

import { openDatabase } from "../database";
import { findBoundPurchase, savePurchase } from "../purchases";
import { createScratchDatabase, type ScratchDatabase } from "./support/scratchDatabase";

const logger = pino({ enabled: false });

let database: ScratchDatabase;

beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(() => database.drop());

it("migrates once when several instances start together", async () => {
  const pools = await Promise.all(Array.from({ length: 3 }, () => openDatabase(database.url, logger)));
  await Promise.all(pools.map((pool) => pool.end()));
  expect(await database.query("SELECT name FROM pgmigrations")).toEqual([{ name: "0001_create_purchases" }]);
});

describe("a version 1 database", () => {
  const records = [
    {
      purchaseId: "5856ef405f3ec4378610f8385457170860d45c13bfb941eca3fa427ec9daaaa1",
      purchase: { store: "apple", isSandbox: false, storeReference: "100000000000001" },
      installIds: ["00000000-0000-4000-8000-000000000001", "00000000-0000-4000-8000-000000000002"],
    },
    {
      purchaseId: "b253444a3ff1100eb2a69df1bab5ac136333afecd5b5d5a9ef5ecc9e1e206665",
      purchase: { store: "apple", isSandbox: true, storeReference: "2000000000000002" },
      installIds: ["00000000-0000-4000-8000-000000000003"],
    },
    {
      purchaseId: "e79dd775ea4d7ef544bad72c1d0bb83efe40c19d23f768223c0b2cdb571f3e62",
      purchase: { store: "google", isSandbox: false, storeReference: "fixture-purchase-token" },
      installIds: ["00000000-0000-4000-8000-000000000004"],
    },
  ] as const;
  let pool: Pool;

  beforeEach(async () => {
    await database.query(readFileSync(path.join(__dirname, "fixtures", "version-1.sql"), "utf8"));
    pool = await openDatabase(database.url, logger);
  });
  afterEach(() => pool.end());

  it.each(records)("keeps $purchase.storeReference and its installs", async ({ purchaseId, purchase, installIds }) => {
    for (const installId of installIds) {
      expect(await findBoundPurchase(pool, purchaseId, installId)).toEqual(purchase);
    }
  });

  it.each(records)("reuses the id of $purchase.storeReference for a new install", async ({ purchaseId, purchase }) => {
    expect(await savePurchase(pool, purchase, "00000000-0000-4000-8000-000000000005")).toBe(purchaseId);
    expect(await database.query("SELECT id FROM purchases")).toHaveLength(records.length);
  });
});
