import { PART_NAMES } from "../../../contract/extraction";

export async function sendRequest(url, options) {
  const response = await fetch(url, options);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Posts `files` as the app does. `fields` adds text parts or replaces the default ones. */
export function uploadFiles(url, files, { fields = {}, headers = {} } = {}) {
  const body = new FormData();
  for (const file of files) body.append(PART_NAMES.file, new Blob([file]), "receipt");
  const defaultFields = { [PART_NAMES.installId]: "test-install", [PART_NAMES.priority]: "false" };
  for (const [name, value] of Object.entries({ ...defaultFields, ...fields })) {
    body.set(name, value);
  }
  return sendRequest(url, { method: "POST", headers, body });
}

export function createPriorityFields(proof) {
  return { [PART_NAMES.priority]: "true", [PART_NAMES.purchaseProof]: JSON.stringify(proof) };
}
