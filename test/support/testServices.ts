import { randomUUID } from "node:crypto";

import { ENTITLEMENT_STORAGE_KEY } from "@/domain/entitlement";
import { createRootStore } from "@/store/rootStore";

import { ACTIVE_ENTITLEMENT, buildBackup, TIME_ZONE } from "./records";
import { createSqliteFile } from "./sqliteFile";

export const TEST_LOCALE = {
  languageTag: "en-US",
  regionCode: "US",
  currency: "USD",
  decimalSeparator: ".",
  uses24HourClock: false,
  timeZone: TIME_ZONE,
};

export function createMemoryStorage() {
  const items = new Map();
  return { getItem: async (key) => items.get(key) ?? null, setItem: async (key, value) => void items.set(key, value) };
}

export function createTestServices(overrides = {}) {
  return {
    databaseFile: createSqliteFile(),
    secureStore: createMemoryStorage(),
    device: {
      createId: () => randomUUID(),
      getLocale: jest.fn(() => TEST_LOCALE),
      getVersions: () => ({ appVersion: "1.0.0", systemVersion: "test 1" }),
    },
    files: { shareJson: jest.fn(async () => {}), pickFile: jest.fn(), deleteSharedFiles: jest.fn() },
    links: { openSystemSettings: jest.fn() },
    notifications: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(async () => "granted"),
      scheduleReminders: jest.fn(),
      clearReminders: jest.fn(),
    },
    ...overrides,
  };
}

/** Opens a store as a launch does. `records`, if given, are imported first. */
export async function launchStore({ services = createTestServices(), records = undefined, isPremium = false } = {}) {
  if (isPremium) await services.secureStore.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(ACTIVE_ENTITLEMENT));
  const store = createRootStore(services);
  await store.getState().openDatabase();
  if (records) await store.getState().importBackup(buildBackup(records), () => {});
  return { store, services, getState: store.getState, queryRows: services.databaseFile.queryRows };
}
