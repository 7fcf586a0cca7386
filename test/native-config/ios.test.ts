import { readFileSync } from "node:fs";
import path from "node:path";

import { introspectConfig, PROJECT_ROOT, resolveAppleModules } from "./expoCli";

const { config, ios } = introspectConfig();

describe("iOS identifiers", () => {
  it("sets the bundle identifier", () => {
    expect(config.ios?.bundleIdentifier).toBe("app.leeward.mobile");
  });
});

describe("iOS permissions", () => {
  it("has no push entitlement or any other", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("has no usage description for a protected resource", () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });

  it("has no background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("does not expose the Documents directory through file sharing", () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
  });
});

describe("iOS store declarations", () => {
  const privacyManifest = config.ios?.privacyManifests;

  it("declares no non-exempt encryption", () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it("declares no tracking", () => {
    expect(privacyManifest?.NSPrivacyTracking).toBe(false);
  });

  it("declares only the install id and the purchase as collected, not linked to the user", () => {
    expect(privacyManifest?.NSPrivacyCollectedDataTypes).toMatchObject([
      { NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeDeviceID", NSPrivacyCollectedDataTypeLinked: false },
      {
        NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypePurchaseHistory",
        NSPrivacyCollectedDataTypeLinked: false,
      },
    ]);
  });
});

describe("iOS backup", () => {
  it("autolinks the subscriber that excludes Documents/SQLite", () => {
    const subscribers = resolveAppleModules().flatMap((linkedModule) => linkedModule.appDelegateSubscribers);

    expect(subscribers).toContain("DatabaseBackupExclusionSubscriber");
  });

  // An expo-sqlite upgrade that moved its default directory would put the database back into backups.
  it("finds Documents/SQLite as the default directory of expo-sqlite", () => {
    const moduleSource = readFileSync(
      path.join(PROJECT_ROOT, "node_modules/expo-sqlite/ios/SQLiteModule.swift"),
      "utf8",
    );

    expect(moduleSource).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
});
