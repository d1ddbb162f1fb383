import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";

import type { PlatformServices } from "@/src/services/interfaces/services";

import { deviceBiometrics } from "./biometrics";
import { deviceDatePicker } from "./datePicker";
import { DeviceHtmlView } from "./DeviceHtmlView";
import { appendNativeFilePart, createExtractor } from "./extractor";
import { deviceFileSystem } from "./fileSystem";
import { deviceImageProcessor } from "./imageProcessor";
import { readDeviceLocale } from "./locale";
import { createMediaStore } from "./mediaStore";
import { subscribeToReconnect } from "./network";
import { devicePickers } from "./pickers";
import { devicePrinter } from "./printer";
import { setScreenPrivacy } from "./screenPrivacy";
import { deviceSharing } from "./sharing";

export function createDeviceServices(extractionUrl: string): PlatformServices {
  const fileServices = {
    fileSystem: deviceFileSystem,
    images: deviceImageProcessor,
    createId: randomUUID,
  };
  return {
    ...fileServices,
    ...readDeviceLocale(),
    storage: AsyncStorage,
    media: createMediaStore(fileServices),
    pickers: devicePickers,
    extractDocument: createExtractor({ url: extractionUrl, appendFilePart: appendNativeFilePart }),
    printer: devicePrinter,
    sharing: deviceSharing,
    biometrics: deviceBiometrics,
    setScreenPrivacy,
    HtmlView: DeviceHtmlView,
    datePicker: deviceDatePicker,
    getNow: () => new Date(),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToReconnect,
  };
}
