import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const DATABASE_LIMIT_MEGABYTES = 512;

/** Raises AsyncStorage's 6 MB database limit, which about 4,000 expenses would fill. */
const withAndroidStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_LIMIT_MEGABYTES),
    );
    return modConfig;
  });

export default withAndroidStorageLimit;
