import { readFileSync } from "node:fs";
import path from "node:path";

const DEV_SOURCE = /^\/?(dev|test)\/|(^|\/)__tests__\//;

/** Lists the files bundled for `platform`, from the source map that `expo export --source-maps` wrote. */
export function readBundleSources(outputDirectory: string, platform: string): string[] {
  const readJson = (fileName: string) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), "utf8"));
  return readJson(`${readJson("metadata.json").fileMetadata[platform].bundle}.map`).sources;
}

export function assertNoDevSources(sources: string[]): void {
  // Without this, a change in the path format would make the check below pass for any bundle.
  if (!sources.includes("/start.tsx")) throw new Error("sources lacks /start.tsx, so its path format is unknown.");

  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The bundle includes dev or test code: ${devSources.join(", ")}`);
}
