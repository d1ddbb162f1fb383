import type { KeyValueStorage } from "@/src/domain/keyValueStorage";
import type { Language, RegionalFormat } from "@/src/domain/locale";

import type { AdSlot } from "./adSlot";
import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { DatePicker } from "./datePicker";
import type { ExtractDocument } from "./extractor";
import type { FileSystem } from "./fileSystem";
import type { HtmlView } from "./htmlView";
import type { ImageProcessor } from "./imageProcessor";
import type { MediaStore } from "./mediaStore";
import type { Pickers } from "./pickers";
import type { Printer } from "./printer";
import type { Sharing } from "./sharing";

/** Everything that the app needs from outside. An entry point hands these to `App`. */
export interface Services {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  media: MediaStore;
  images: ImageProcessor;
  pickers: Pickers;
  extractDocument: ExtractDocument;
  printer: Printer;
  sharing: Sharing;
  biometrics: Biometrics;
  /** While enabled, the system's app switcher shows none of the app's content. */
  setScreenPrivacy: (isEnabled: boolean) => Promise<void>;
  billing: Billing;
  AdSlot: AdSlot;
  HtmlView: HtmlView;
  datePicker: DatePicker;
  deviceLanguage: Language;
  regionalFormat: RegionalFormat;
  getNow: () => Date;
  createId: () => string;
  openSystemSettings: () => Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToReconnect: (listener: () => void) => () => void;
}

/** The services that come from the platform. The entry point chooses the other two. */
export type PlatformServices = Omit<Services, "billing" | "AdSlot">;
