import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

import packageJson from "@/package.json";

import { introspectConfig, PROJECT_ROOT } from "./expoCli";

const { config, android } = introspectConfig();
const applicationAttributes = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$;

function listPermissions({ manifest }: AndroidManifest, state: "requested" | "blocked"): string[] {
  return (manifest["uses-permission"] ?? [])
    .filter((permission) => (permission.$["tools:node"] === "remove" ? "blocked" : "requested") === state)
    .map((permission) => permission.$["android:name"]);
}

async function readDependencyPermissions(): Promise<string[]> {
  const manifestPaths = Object.keys(packageJson.dependencies)
    .map((packageName) => path.join(PROJECT_ROOT, "node_modules", packageName, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return manifests.flatMap((manifest) => listPermissions(manifest, "requested"));
}

describe("Android identifiers", () => {
  it("sets the package name", () => {
    expect(config.android?.package).toBe("app.leeward.mobile");
  });

  it("registers only the leeward URL scheme", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(android.manifest)).toEqual(["leeward"]);
  });
});

describe("Android permissions", () => {
  const requestedPermissions = listPermissions(android.manifest, "requested").sort();
  const blockedPermissions = listPermissions(android.manifest, "blocked");

  it("requests only what purchases, reminders and haptics use", () => {
    expect(requestedPermissions).toEqual([
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  it("requests or blocks every permission in the manifest of a direct dependency", async () => {
    const dependencyPermissions = await readDependencyPermissions();

    expect(dependencyPermissions).not.toHaveLength(0);
    expect([...requestedPermissions, ...blockedPermissions]).toEqual(expect.arrayContaining(dependencyPermissions));
  });

  // Gradle merges these from Maven artifacts, whose manifests are not in node_modules.
  it.each([
    ["android.permission.ACCESS_NETWORK_STATE", "firebase-messaging"],
    ["android.permission.WAKE_LOCK", "firebase-messaging"],
    ["com.google.android.c2dm.permission.RECEIVE", "firebase-messaging"],
    ["android.permission.READ_APP_BADGE", "ShortcutBadger"],
    ["android.permission.USE_BIOMETRIC", "androidx.biometric"],
    ["android.permission.USE_FINGERPRINT", "androidx.biometric"],
    ["com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE", "installreferrer"],
  ])("blocks %s from %s", (permission) => {
    expect(blockedPermissions).toContain(permission);
  });
});

describe("Android backup", () => {
  it("disables backup", () => {
    expect(applicationAttributes["android:allowBackup"]).toBe("false");
  });

  it("uses the app's data extraction rules instead of those of expo-secure-store", () => {
    expect(applicationAttributes["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
  });
});
