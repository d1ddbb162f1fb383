import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import releaseConfig from "../app.config";

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};

export default config;
