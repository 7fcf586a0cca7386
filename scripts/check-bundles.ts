import { assertNoDevSources, readBundleSources } from "./bundleSources";

const outputDirectory = process.argv[2] ?? "dist";

for (const platform of ["ios", "android"]) {
  const sources = readBundleSources(outputDirectory, platform);
  assertNoDevSources(sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
