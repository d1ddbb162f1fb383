import { cp } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourceDirectory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res");
      await cp(join(__dirname, "backupRules"), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:fullBackupContent"] = "@xml/full_backup_content";
    return modConfig;
  });

/**
 * Android skips an app's whole cloud backup above 25 MB. These rules send only the records to the
 * cloud, and add the receipt files to a device-to-device transfer.
 */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleFiles(withRuleAttributes(config));

export default withAndroidBackupRules;
