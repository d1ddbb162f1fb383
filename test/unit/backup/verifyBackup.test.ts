import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { buildClient, buildInvoice } from "@/test/fixtures/invoices";

import {
  buildReceipt,
  createArchive,
  createInstall,
  readUserData,
  restoreArchive,
  verifyArchive,
} from "./backupContext";

const DIRECTORY_HEADER_BYTES = 46;
const SIZE_FIELD_OFFSET = 24;

const RECEIPT = buildReceipt();
const CLIENT = buildClient();
const INVOICE = buildInvoice({ client: CLIENT });

let source;
let archive;

beforeAll(async () => {
  source = await createInstall({ expenses: [RECEIPT], clients: [CLIENT], invoices: [INVOICE] });
  archive = await createArchive(source);
});

/** Compresses the backup again with one entry's text edited. Returning null removes the entry. */
function editEntry(path, editText) {
  const { [path]: bytes = new Uint8Array(), ...otherEntries } = unzipSync(archive);
  const text = editText(strFromU8(bytes));
  return zipSync(text === null ? otherEntries : { ...otherEntries, [path]: strToU8(text) });
}

function setDeclaredSize(zipBytes, path, size) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(path) - DIRECTORY_HEADER_BYTES + SIZE_FIELD_OFFSET);
  return bytes;
}

async function getRefusalReason(bytes) {
  return (await verifyArchive(await createInstall(), bytes)).reason;
}

test("a backup that was compressed again by another tool restores", async () => {
  const target = await createInstall();
  await restoreArchive(
    target,
    editEntry("__MACOSX/._manifest.json", () => "metadata"),
  );

  expect(readUserData(target)).toEqual(readUserData(source));
});

test.each([
  ["an empty file", ""],
  ["a PDF", "%PDF-1.7 ".repeat(20)],
  ["a ZIP without a manifest", zipSync({ "photo.jpg": strToU8("photo") })],
  ["a ZIP with another app's manifest", zipSync({ "manifest.json": strToU8('{"version":1}') })],
])("%s is refused as foreign", async (_description, bytes) => {
  expect(await getRefusalReason(bytes)).toBe("foreign");
});

test("a newer version is refused, whatever else its manifest holds", async () => {
  const bytes = editEntry("manifest.json", () => '{"format":"plumslip-backup","version":2}');

  expect(await getRefusalReason(bytes)).toBe("newerVersion");
});

test.each(["../store.marker", "media/../../a.jpg", "/a.jpg", "media\\..\\a.jpg", "C:a.jpg"])(
  "the entry path %s is refused",
  async (path) => {
    expect(await getRefusalReason(editEntry(path, () => "content"))).toBe("unsafePath");
  },
);

test("records that unpack past their limit are refused", async () => {
  expect(await getRefusalReason(setDeclaredSize(archive, "expenses.jsonl", 256_000_001))).toBe(
    "tooLarge",
  );
});

test("files that unpack past the total limit are refused", async () => {
  const paths = Array.from({ length: 9 }, (_, index) => `media/${index}.jpg`);
  const bytes = zipSync({
    ...unzipSync(archive),
    ...Object.fromEntries(paths.map((path) => [path, strToU8("photo")])),
  });

  const oversized = paths.reduce((edited, path) => setDeclaredSize(edited, path, 4e9), bytes);

  expect(await getRefusalReason(oversized)).toBe("tooLarge");
});

test("an entry that unpacks past its declared size is refused", async () => {
  const bytes = editEntry(RECEIPT.fileUri, () => "0".repeat(1_000_000));

  expect(await getRefusalReason(setDeclaredSize(bytes, RECEIPT.fileUri, 100))).toBe("damaged");
});

test.each([
  ["a missing receipt", RECEIPT.fileUri, () => null],
  ["a missing collection", "invoices.jsonl", () => null],
  ["invalid JSON", "expenses.jsonl", (text) => text.slice(0, 50)],
  ["a fractional amount", "expenses.jsonl", (text) => text.replace('"total":1240', '"total":12.4')],
  [
    "a file reference outside the media directory",
    "expenses.jsonl",
    (text) => text.replace(RECEIPT.fileUri, "profile.json"),
  ],
  ["an unknown category", "expenses.jsonl", (text) => text.replace("Meals", "Snacks")],
  ["a repeated id", "expenses.jsonl", (text) => text + text],
  [
    "a repeated invoice number",
    "invoices.jsonl",
    (text) => text + text.replaceAll(INVOICE.id, randomUUID()),
  ],
  [
    "a line item of another record",
    "invoices.jsonl",
    (text) => text.replace(INVOICE.id, randomUUID()),
  ],
  ["an invoice without its client", "clients.jsonl", () => ""],
  ["no Other category", "categories.jsonl", (text) => text.replaceAll("Other", "Rest")],
])("a backup with %s is refused as damaged", async (_description, path, editText) => {
  expect(await getRefusalReason(editEntry(path, editText))).toBe("damaged");
});

test("a backup that is truncated at any offset is refused as damaged", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 30, max: archive.length - 1 }), async (length) => {
      expect(await getRefusalReason(archive.subarray(0, length))).toBe("damaged");
    }),
  );
});

test("a backup with any one byte changed is refused or restores the same data", async () => {
  const property = fc.asyncProperty(
    fc.nat(archive.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const bytes = Buffer.from(archive);
      bytes[offset] ^= mask;
      const target = await createInstall();
      if (!(await verifyArchive(target, bytes)).ok) return;

      await restoreArchive(target, bytes);
      expect(readUserData(target)).toEqual(readUserData(source));
    },
  );
  await fc.assert(property, { numRuns: 300 });
});

test("a changed byte in a receipt is refused as damaged", async () => {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf(`content of ${RECEIPT.fileUri}`)] ^= 1;

  expect(await getRefusalReason(bytes)).toBe("damaged");
});
