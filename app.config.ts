import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { z } from "zod";

import englishTexts from "./assets/locales/en.json";
import { APPLICATION_ID } from "./contract/subscription";
import { LANGUAGES } from "./src/domain/locale";
import { DARK_COLORS, LIGHT_COLORS } from "./src/theme/colors";

/** Libraries and Expo's template declare these. The system pickers need no storage permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** `rootPath` leads from the Expo project that uses the config to the repository's root. */
export function createBaseConfig(rootPath: string): ExpoConfig {
  const imageDirectory = `${rootPath}/assets/images`;
  const splashImage = `${imageDirectory}/mark.png`;
  return {
    name: "Plumslip",
    slug: "plumslip",
    scheme: "plumslip",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${imageDirectory}/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `${rootPath}/assets/locales/${language}.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...englishTexts.ios,
        CFBundleAllowMixedLocalizations: true,
        // By default, a restored iPhone would have the receipt files but no records.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptiveIcon.png`,
        monochromeImage: `${imageDirectory}/monochromeIcon.png`,
        backgroundColor: LIGHT_COLORS.feature,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        "expo-camera",
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      "expo-iap",
      ["expo-image-picker", { microphonePermission: false }],
      "expo-local-authentication",
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-splash-screen",
        {
          image: splashImage,
          imageWidth: 128,
          backgroundColor: LIGHT_COLORS.background,
          dark: { image: splashImage, backgroundColor: DARK_COLORS.background },
        },
      ],
      `${rootPath}/plugins/withAndroidBackupRules.ts`,
      `${rootPath}/plugins/withAndroidStorageLimit.ts`,
    ],
    experiments: { reactCompiler: true },
  };
}

export default function createReleaseConfig(): ExpoConfig {
  const extractionUrl = process.env.EXTRACTION_URL;
  const projectId = process.env.EAS_PROJECT_ID;
  if (!z.url({ protocol: /^https$/ }).safeParse(extractionUrl).success) {
    throw new Error(
      `EXTRACTION_URL must be the https URL of the deployed function, but is "${extractionUrl ?? ""}"`,
    );
  }
  return { ...createBaseConfig("."), extra: { extractionUrl, eas: { projectId } } };
}
