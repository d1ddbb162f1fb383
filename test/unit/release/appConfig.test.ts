import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import sharp from "sharp";

import { createOfflineEnvironment } from "@/dev/server/offlineEnvironment";
import { dependencies } from "@/package.json";
import withAndroidBackupRules from "@/plugins/withAndroidBackupRules";
import { LANGUAGES } from "@/src/domain/locale";

const EXTRACTION_URL = "https://function.invalid/extractDocument";
const IOS_PERMISSION_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** Resolves the config with Expo's CLI, including what the plugins write to the native projects. */
function resolveConfig(projectDirectory, extractionUrl) {
  const output = execFileSync(
    "npx",
    ["expo", "config", projectDirectory, "--type", "introspect", "--json"],
    {
      env: { ...createOfflineEnvironment(), EXPO_NO_DOTENV: "1", EXTRACTION_URL: extractionUrl },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  return JSON.parse(output);
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

test.each([undefined, "http://function.invalid/extractDocument"])(
  "the release config fails with EXTRACTION_URL %s",
  (url) => {
    expect(() => resolveConfig(".", url)).toThrow("EXTRACTION_URL must be the https URL");
  },
);

test("the dev config finds its images and needs no EXTRACTION_URL", () => {
  const { icon, web } = resolveConfig("dev", undefined);

  expect([icon, web.favicon].map((path) => existsSync(resolve("dev", path)))).toEqual([true, true]);
});

describe("the release config", () => {
  let config;
  let android;
  let infoPlist;
  beforeAll(() => {
    config = resolveConfig(".", EXTRACTION_URL);
    android = config._internal.modResults.android;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  test("carries the function's address", () => {
    expect(config.extra.extractionUrl).toBe(EXTRACTION_URL);
  });

  test("uses one identifier in both stores", () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      "app.plumslip",
      "app.plumslip",
    ]);
  });

  test("declares only the Android permissions that the app uses", () => {
    const entries = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
    const permissions = new Set([
      ...listLibraryPermissions(),
      ...entries.map((entry) => entry["android:name"]),
    ]);
    for (const entry of entries) {
      if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
    }

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.DETECT_SCREEN_CAPTURE",
      "android.permission.INTERNET",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]);
  });

  test("declares only the iOS permissions that the app uses, in its own words", () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(usageEntries)).toEqual(
      JSON.parse(readFileSync(config.locales.en, "utf8")).ios,
    );
  });

  test.each(LANGUAGES)("has every iOS permission text in %s", (language) => {
    const texts = JSON.parse(readFileSync(config.locales[language], "utf8")).ios;

    expect(Object.keys(texts).sort()).toEqual(IOS_PERMISSION_KEYS);
  });

  test("includes the records in iOS backups", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("raises Android's storage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  test("enables Android backups under our rules", () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      "android:allowBackup": "true",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "android:fullBackupContent": "@xml/full_backup_content",
    });
  });

  test("has an opaque 1024-pixel icon, as the App Store requires", async () => {
    expect(await sharp(config.icon).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

test("Android's backup rules transfer files between devices but keep them out of the cloud", async () => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), "plumslip-android-"));
  const config = withAndroidBackupRules({ name: "Plumslip", slug: "plumslip" });

  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

  const rules = readFileSync(
    join(platformProjectRoot, "app/src/main/res/xml/data_extraction_rules.xml"),
    "utf8",
  );
  rmSync(platformProjectRoot, { recursive: true });
  const [cloudDomains, transferDomains] = rules
    .split("<device-transfer>")
    .map((section) => section.match(/(?<=domain=")\w+/g));
  expect(cloudDomains).toEqual(["database"]);
  expect(transferDomains).toEqual(["database", "file"]);
});
