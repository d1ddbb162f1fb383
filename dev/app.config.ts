import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createBaseConfig } from "../app.config";

const config: ExpoConfig = {
  ...createBaseConfig(".."),
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};

export default config;
