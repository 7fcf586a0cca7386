import { execFileSync } from "node:child_process";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

export const PROJECT_ROOT = path.join(__dirname, "../..");

interface ModResults {
  android: { manifest: AndroidManifest };
  ios: { entitlements: Record<string, unknown>; infoPlist: InfoPlist };
}

interface LinkedAppleModule {
  appDelegateSubscribers: string[];
}

function runJsonCommand(commandArguments: string[]): unknown {
  const output = execFileSync("npx", ["--no", "--", ...commandArguments, "--json"], {
    cwd: PROJECT_ROOT,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(output);
}

/** Returns the app config and the native files that the config plugins generate from it. */
export function introspectConfig(): ModResults & { config: ExpoConfig } {
  const config = runJsonCommand(["expo", "config", "--type", "introspect"]) as ExpoConfig;
  return { config, ...(config._internal?.modResults as ModResults) };
}

export function resolveAppleModules(): LinkedAppleModule[] {
  const result = runJsonCommand(["expo-modules-autolinking", "resolve", "--platform", "apple"]);
  return (result as { modules: LinkedAppleModule[] }).modules;
}
