import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";

// Android traverses each domain separately, so excluding "root" alone would not exclude the others.
// expo-sqlite stores databases in the "file" domain.
const EXCLUDED_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const exclude = EXCLUDED_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: { "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } } },
      });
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
