import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";

// Android traverses each domain separately, so excluding "root" alone would not exclude the others.
// expo-sqlite stores databases in the "file" domain.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Excludes all app data from cloud backup and device-to-device transfer. From Android 12, `allowBackup: false` alone
 * does not disable the transfer.
 *
 * The expo-secure-store plugin sets the same manifest attribute unless its `configureAndroidBackup` is false.
 */
const withAndroidDataExtractionRules: ConfigPlugin = (config) => withRulesAttribute(withRulesResource(config));

export default withAndroidDataExtractionRules;
