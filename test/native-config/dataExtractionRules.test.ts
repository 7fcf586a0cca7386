import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { compileModsAsync, XML } from "expo/config-plugins";

import withAndroidDataExtractionRules from "@/plugins/withAndroidDataExtractionRules";

// Introspection skips mods that write files, so this applies the plugin to a temporary project.
async function generateRules(): Promise<XML.XMLObject> {
  const projectRoot = await mkdtemp(path.join(tmpdir(), "leeward-"));
  const sourceDirectory = path.join(projectRoot, "android/app/src/main");
  try {
    await XML.writeXMLAsync({
      path: path.join(sourceDirectory, "AndroidManifest.xml"),
      xml: { manifest: { application: { $: { "android:name": ".MainApplication" } } } },
    });
    const config = withAndroidDataExtractionRules({ name: "Leeward", slug: "leeward" });
    await compileModsAsync(config, { projectRoot, platforms: ["android"] });
    return await XML.readXMLAsync({ path: path.join(sourceDirectory, "res/xml/data_extraction_rules.xml") });
  } finally {
    await rm(projectRoot, { recursive: true });
  }
}

describe("withAndroidDataExtractionRules", () => {
  let rules: XML.XMLObject;

  beforeAll(async () => {
    rules = await generateRules();
  });

  it.each([
    { data: "the database", domain: "file", section: "cloud-backup" },
    { data: "the database", domain: "file", section: "device-transfer" },
    { data: "the secure store", domain: "sharedpref", section: "cloud-backup" },
    { data: "the secure store", domain: "sharedpref", section: "device-transfer" },
  ])("excludes $data from $section", ({ domain, section }) => {
    expect(rules).toHaveProperty(
      ["data-extraction-rules", section, "0", "exclude"],
      expect.arrayContaining([{ $: { domain, path: "." } }]),
    );
  });
});
