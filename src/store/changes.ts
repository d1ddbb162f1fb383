import type { CollectionName, RecordTypes, SingletonName, Singletons, StoreState } from "./state";

/** A change is JSON and idempotent, so a journal of changes can be replayed after a crash. */
export type Change =
  | { type: "put"; collection: CollectionName; record: { id: string } }
  | { type: "update"; collection: CollectionName; ids: readonly string[]; fields: object }
  | { type: "remove"; collection: CollectionName; ids: readonly string[] }
  | { type: "set"; name: SingletonName; value: unknown };

export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): Change {
  return { type: "put", collection, record };
}

/** Sets `fields` on each record in `ids` that exists. */
export function updateRecords<Name extends CollectionName>(
  collection: Name,
  ids: readonly string[],
  fields: Partial<RecordTypes[Name]>,
): Change {
  return { type: "update", collection, ids, fields };
}

export function removeRecords(collection: CollectionName, ids: readonly string[]): Change {
  return { type: "remove", collection, ids };
}

export function setSingleton<Name extends SingletonName>(
  name: Name,
  value: Singletons[Name],
): Change {
  return { type: "set", name, value };
}

export function applyChanges(state: StoreState, changes: readonly Change[]): StoreState {
  return changes.reduce(applyChange, state);
}

function applyChange(state: StoreState, change: Change): StoreState {
  if (change.type === "set") return { ...state, [change.name]: change.value };

  const records = new Map<string, { id: string }>(state[change.collection]);
  switch (change.type) {
    case "put":
      records.set(change.record.id, change.record);
      break;
    case "update":
      for (const id of change.ids) {
        const record = records.get(id);
        if (record) records.set(id, { ...record, ...change.fields });
      }
      break;
    case "remove":
      for (const id of change.ids) records.delete(id);
      break;
  }
  return { ...state, [change.collection]: records };
}
