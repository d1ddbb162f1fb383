import { randomUUID } from "node:crypto";

import { openStore } from "@/src/actions/launch";
import { createMediaStore } from "@/src/services/device/mediaStore";
import {
  buildExtractionResult,
  FREE_ENTITLEMENT,
  mergeState,
  TEST_NOW,
  US_FORMAT,
} from "@/test/fixtures/records";

import { createMemoryFileSystem } from "./memoryFileSystem";
import { createMemoryStorage } from "./memoryStorage";
import { createSharpImageProcessor } from "./sharpImageProcessor";

/** A store whose account holds `entitlement`. */
function createTestBilling(entitlement = FREE_ENTITLEMENT) {
  return {
    getPlans: jest.fn(async () => ({
      monthly: { displayPrice: "$4.99", price: 4.99 },
      yearly: { displayPrice: "$39.99", price: 39.99 },
    })),
    purchase: jest.fn(async () => ({ status: "cancelled" })),
    restore: jest.fn(async () => entitlement),
    currentEntitlement: jest.fn(async () => entitlement),
    finishPurchases: jest.fn(async () => undefined),
    subscribeToUpdates: jest.fn(() => () => undefined),
    openSubscriptionSettings: jest.fn(async () => undefined),
  };
}

/** `Services` in memory. Whatever leaves the app is a Jest mock. */
export function createTestServices(overrides = {}) {
  const fileSystem = overrides.fileSystem ?? createMemoryFileSystem();
  const services = {
    storage: createMemoryStorage(),
    fileSystem,
    images: createSharpImageProcessor(fileSystem),
    pickers: {
      pickPhotos: jest.fn(async () => []),
      pickPdfs: jest.fn(async () => []),
      pickAnyFile: jest.fn(async () => []),
      recoverPickedPhotos: jest.fn(async () => []),
    },
    extractDocument: jest.fn(async () => ({ type: "success", result: buildExtractionResult() })),
    printer: {
      createPdf: jest.fn(async (html) => fileSystem.writeBytes(`cache/${randomUUID()}.pdf`, html)),
      openPrintPreview: jest.fn(async () => undefined),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    biometrics: {
      getDeviceSecurity: jest.fn(async () => "biometrics"),
      authenticate: jest.fn(async () => true),
    },
    setScreenPrivacy: jest.fn(async () => undefined),
    billing: createTestBilling(),
    AdSlot: () => null,
    HtmlView: () => null,
    datePicker: { type: "dialog", open: jest.fn() },
    deviceLanguage: "en",
    regionalFormat: US_FORMAT,
    getNow: () => TEST_NOW,
    createId: randomUUID,
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToReconnect: () => () => undefined,
    ...overrides,
  };
  return { media: createMediaStore(services), ...services };
}

/** Opens the store on `services`, as a launch or a restart does. */
export async function launchApp(services) {
  const result = await openStore(services);
  if (!result.ok) throw new Error(`openStore failed with reason "${result.reason}"`);
  return { services, store: result.store };
}

/** Returns an `ActionContext` whose store holds `state`. See `mergeState` for its form. */
export async function createTestContext(state = {}, serviceOverrides = {}) {
  const billing = createTestBilling(state.entitlement);
  const context = await launchApp(createTestServices({ billing, ...serviceOverrides }));
  await context.store.replaceState((initialState) => mergeState(initialState, state));
  await context.store.removeOldGenerations();
  return context;
}

/**
 * Runs `action` once per storage write that it makes, each time on a new context whose storage
 * stops working at that write. Returns what a restart finds after each run.
 */
export async function crashAtEachWrite(createContext, action) {
  const runs = [];
  for (let successfulWrites = 0; ; successfulWrites++) {
    const context = await createContext();
    const { storage } = context.services;
    const lastSuccessfulWrite = storage.writeCount + successfulWrites;
    storage.shouldFailWrite = (writeNumber) => writeNumber > lastSuccessfulWrite;
    const [{ status }] = await Promise.allSettled([action(context)]);
    const didCrash = storage.writeCount > lastSuccessfulWrite;

    storage.shouldFailWrite = () => false;
    const restarted = await launchApp(context.services);
    runs.push({ didResolve: status === "fulfilled", restarted, state: restarted.store.getState() });
    if (!didCrash) return runs;
  }
}
