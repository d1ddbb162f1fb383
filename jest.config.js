// The OCR tests draw their inputs, whose pixels must not depend on the machine's font settings.
process.env.FONTCONFIG_FILE = require.resolve("./test/setup/fonts.conf");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

/** Packages that ship untranspiled code. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@peculiar",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo",
  "asn1js",
  "country-to-currency",
  "jose",
  "make-plural",
  "sonner-native",
  "standard-navigation",
];

function createProject(displayName, directory, options = {}) {
  return {
    displayName,
    roots: [`<rootDir>/test/${directory}`],
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`, "/generated/"],
    ...options,
  };
}

function createDeviceProject(platform) {
  return createProject(platform, "device", {
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup/hermesIntl.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/nativeModules.ts"],
  });
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  projects: [
    createProject("unit", "unit", {
      setupFiles: ["<rootDir>/test/setup/hermesIntl.ts", "<rootDir>/test/setup/propertySeed.ts"],
    }),
    createProject("functions", "functions", {
      setupFiles: ["<rootDir>/test/setup/propertySeed.ts"],
    }),
    createProject("emulator", "emulator"),
    createDeviceProject("ios"),
    createDeviceProject("android"),
  ],
};
