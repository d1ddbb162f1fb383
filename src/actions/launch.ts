import { createRefusal, type Refusal } from "@/src/domain/outcome";
import type { AppPath } from "@/src/services/interfaces/fileSystem";
import type { Services } from "@/src/services/interfaces/services";
import { STORE_VERSION } from "@/src/store/keys";
import { writeGeneration } from "@/src/store/serialization";
import { NewerStoreError, readSnapshot } from "@/src/store/snapshot";
import { createInitialState } from "@/src/store/state";
import { createStore, type Store } from "@/src/store/store";

// AsyncStorage starts empty when it cannot open its database. This file distinguishes that case
// from a new install.
const MARKER_PATH: AppPath = "document/store.marker";

export type LaunchFailure = "unreadable" | "newerVersion" | "missing";
export type LaunchResult = { ok: true; store: Store } | Refusal<LaunchFailure>;

/** Opens the stored records. Nothing is written unless this is a new install. */
export async function openStore(services: Services): Promise<LaunchResult> {
  const { storage, fileSystem, createId } = services;
  try {
    const snapshot = await readSnapshot(storage);
    if (snapshot) return { ok: true, store: createStore(storage, snapshot, createId) };
    if (await fileSystem.getUri(MARKER_PATH)) return createRefusal("missing");
    return { ok: true, store: await createEmptyStore(services) };
  } catch (error) {
    return createRefusal(error instanceof NewerStoreError ? "newerVersion" : "unreadable");
  }
}

/** Starts a new generation. The keys and files of an unreadable store stay as they are. */
export async function createEmptyStore(services: Services): Promise<Store> {
  const { storage, fileSystem, createId } = services;
  const generation = createId();
  const state = createInitialState({
    installId: createId(),
    language: services.deviceLanguage,
    region: services.regionalFormat.region,
    now: services.getNow(),
  });
  await writeGeneration(storage, generation, state);
  await fileSystem.writeBase64(MARKER_PATH, "");
  const snapshot = {
    version: STORE_VERSION,
    generation,
    state,
    dirtyPartitions: new Set<string>(),
  };
  return createStore(storage, snapshot, createId);
}
