import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Plumslip",
  slug: "plumslip",
  scheme: "plumslip",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
};

export default config;
