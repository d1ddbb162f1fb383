import { randomUUID } from "expo-crypto";
import { toast } from "sonner-native";

import { type AppendFilePart, createExtractor } from "@/src/services/device/extractor";
import { deviceImageProcessor } from "@/src/services/device/imageProcessor";
import { readDeviceLocale } from "@/src/services/device/locale";
import { createMediaStore } from "@/src/services/device/mediaStore";
import { subscribeToReconnect } from "@/src/services/device/network";
import { devicePickers } from "@/src/services/device/pickers";
import type { PlatformServices } from "@/src/services/interfaces/services";

import { browserBiometrics } from "./biometrics";
import { BrowserDateInput } from "./BrowserDateInput";
import { BrowserHtmlView } from "./BrowserHtmlView";
import { createBrowserFileSystem } from "./fileSystem";
import { browserPrinter } from "./printer";
import { setBrowserScreenPrivacy } from "./screenPrivacy";
import { browserSharing } from "./sharing";
import { createBrowserStorage } from "./storage";

const appendBlobPart: AppendFilePart = async (body, partName, { uri, name, type }) => {
  body.append(partName, new Blob([await (await fetch(uri)).blob()], { type }), name);
};

/** The device services that work in a browser, and stand-ins for the rest. */
export function createBrowserServices(extractionUrl: string): PlatformServices {
  const fileServices = {
    fileSystem: createBrowserFileSystem(),
    images: deviceImageProcessor,
    createId: randomUUID,
  };
  return {
    ...fileServices,
    ...readDeviceLocale(),
    storage: createBrowserStorage(),
    media: createMediaStore(fileServices),
    pickers: devicePickers,
    extractDocument: createExtractor({ url: extractionUrl, appendFilePart: appendBlobPart }),
    printer: browserPrinter,
    sharing: browserSharing,
    biometrics: browserBiometrics,
    setScreenPrivacy: setBrowserScreenPrivacy,
    HtmlView: BrowserHtmlView,
    datePicker: { type: "inline", View: BrowserDateInput },
    getNow: () => new Date(),
    openSystemSettings: async () => void toast("Allow the camera in the browser's site settings."),
    subscribeToReconnect,
  };
}
