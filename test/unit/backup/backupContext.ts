import { createBackup } from "@/src/actions/backup/createBackup";
import { restoreBackup } from "@/src/actions/backup/restoreBackup";
import { verifyBackup } from "@/src/actions/backup/verifyBackup";
import { listReferencedFiles, selectUserRecords } from "@/src/domain/backup/userRecords";
import { createTaskMonitor } from "@/test/doubles/taskMonitor";
import { createTestContext } from "@/test/doubles/testContext";
import {
  createFileUri,
  readMediaFiles,
  summarizeUserData,
  writeMediaFiles,
} from "@/test/fixtures/files";
import { buildExpense } from "@/test/fixtures/records";

export function buildReceipt(fields = {}) {
  return buildExpense({
    sourceType: "photo",
    fileUri: createFileUri(),
    thumbUri: createFileUri(),
    ...fields,
  });
}

/** Returns a `ScanContext` that holds `state`, and a distinct file for each reference in it. */
export async function createInstall(state = {}) {
  const context = await createTestContext(state);
  const fileUris = listReferencedFiles(selectUserRecords(context.store.getState()));
  writeMediaFiles(
    context,
    Object.fromEntries(fileUris.map((fileUri) => [fileUri, `content of ${fileUri}`])),
  );
  return { ...context, scanQueue: { run: jest.fn() } };
}

export function readUserData(context) {
  return summarizeUserData(context.store.getState(), readMediaFiles(context));
}

/** Returns the bytes of a new backup. */
export async function createArchive(context) {
  const { uri } = await createBackup(context, createTaskMonitor());
  return context.services.fileSystem.readBytes(uri);
}

/** The picked copy has no extension, as with a provider that reports a generic MIME type. */
export function verifyArchive(context, archive, monitor = createTaskMonitor()) {
  return verifyBackup(
    context,
    context.services.fileSystem.writeBytes("cache/picked", archive),
    monitor,
  );
}

export async function restoreArchive(context, archive, monitor = createTaskMonitor()) {
  const result = await verifyArchive(context, archive);
  if (!result.ok) throw new Error(`verifyBackup failed with reason "${result.reason}"`);
  await restoreBackup(context, result.backup, monitor);
}
