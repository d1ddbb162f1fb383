import { createStore as createZustandStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/src/domain/keyValueStorage";
import type { Outcome, Refusal } from "@/src/domain/outcome";

import { applyChanges, type Change } from "./changes";
import {
  getStorageKey,
  JOURNAL_PARTITION,
  KEY_PREFIX,
  listChangedPartitions,
  MANIFEST_KEY,
  STORE_VERSION,
} from "./keys";
import {
  serializeEntry,
  serializePartitions,
  type StorageEntry,
  writeEntries,
  writeGeneration,
  writeManifest,
} from "./serialization";
import type { Snapshot } from "./snapshot";
import type { StoreState } from "./state";

/** A change that names more ids than this could exceed the journal's size limit. */
export const MAX_IDS_PER_COMMIT = 10_000;

export interface Store extends Omit<StoreApi<StoreState>, "setState"> {
  /**
   * Runs `decideChanges` on the latest state, after all earlier commits. Resolves once its changes are
   * stored and published. Rejects, with the state unchanged, if they could not be stored.
   */
  commit<Reason extends string = never>(
    decideChanges: (state: StoreState) => Change[] | Refusal<Reason>,
  ): Promise<Outcome<Reason>>;
  /** Replaces the whole state atomically. The old keys remain until `removeOldGenerations`. */
  replaceState(buildState: (state: StoreState) => StoreState): Promise<void>;
  removeOldGenerations(keptKeys?: readonly string[]): Promise<void>;
  /** Writes the dirty partitions now. Otherwise the next commit has to write them first. */
  flush(): Promise<void>;
}

export function createStore(
  storage: KeyValueStorage,
  snapshot: Snapshot,
  createId: () => string,
): Store {
  const { setState, ...readApi } = createZustandStore<StoreState>(() => snapshot.state);
  const { getState } = readApi;
  let { generation, dirtyPartitions } = snapshot;
  let isManifestDirty = snapshot.version < STORE_VERSION;
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(repairStorage).then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  // Makes storage match the state again: after an upgrade, after a journal that was not fully
  // applied, and after a failed write, which iOS may still persist later.
  async function repairStorage() {
    if (isManifestDirty) await writeManifest(storage, generation);
    isManifestDirty = false;
    if (dirtyPartitions.size === 0) return;
    await writeCheckpoint(serializePartitions(generation, getState(), dirtyPartitions));
  }

  async function writeCheckpoint(entries: StorageEntry[]) {
    await writeEntries(storage, entries);
    await storage.multiRemove([getStorageKey(generation, JOURNAL_PARTITION)]);
    dirtyPartitions = new Set();
  }

  async function writeChanges(changes: Change[]) {
    const partitions = listChangedPartitions(changes);
    if (partitions.size === 0) return;
    const nextState = applyChanges(getState(), changes);
    const entries = serializePartitions(generation, nextState, partitions);

    dirtyPartitions = partitions;
    if (entries.length === 1) {
      await writeEntries(storage, entries);
      dirtyPartitions = new Set();
    } else {
      await writeEntries(storage, [serializeEntry(generation, JOURNAL_PARTITION, changes)]);
      // The journal has made the commit durable. `repairStorage` repeats a failed checkpoint.
      await Promise.allSettled([writeCheckpoint(entries)]);
    }
    setState(nextState, true);
  }

  return {
    ...readApi,

    commit: (decideChanges) =>
      enqueueTask(async () => {
        const decision = decideChanges(getState());
        if (!Array.isArray(decision)) return decision;
        await writeChanges(decision);
        return { ok: true };
      }),

    replaceState: (buildState) =>
      enqueueTask(async () => {
        const nextState = buildState(getState());
        const nextGeneration = createId();
        isManifestDirty = true;
        await writeGeneration(storage, nextGeneration, nextState);
        isManifestDirty = false;
        generation = nextGeneration;
        setState(nextState, true);
      }),

    removeOldGenerations: (keptKeys = []) =>
      enqueueTask(async () => {
        const currentPrefix = getStorageKey(generation, "");
        const excludedKeys = new Set([MANIFEST_KEY, ...keptKeys]);
        const oldKeys = (await storage.getAllKeys()).filter(
          (key) =>
            key.startsWith(KEY_PREFIX) && !excludedKeys.has(key) && !key.startsWith(currentPrefix),
        );
        if (oldKeys.length > 0) await storage.multiRemove(oldKeys);
      }),

    flush: () => enqueueTask(repairStorage),
  };
}
