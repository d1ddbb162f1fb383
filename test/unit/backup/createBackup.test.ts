import JSZip from "jszip";

import { createBackup, shareBackup } from "@/src/actions/backup/createBackup";
import { TaskCancelledError } from "@/src/actions/progress";
import { createTaskMonitor } from "@/test/doubles/taskMonitor";
import { buildUsage, PRO_ENTITLEMENT, TEST_NOW } from "@/test/fixtures/records";

import { buildReceipt, createArchive, createInstall } from "./backupContext";

test("another ZIP library reads the documented entries with valid checksums", async () => {
  const receipt = buildReceipt();
  const archive = await createArchive(await createInstall({ expenses: [receipt] }));

  const zip = await JSZip.loadAsync(archive, { checkCRC32: true });

  expect(Object.keys(zip.files)).toEqual([
    "manifest.json",
    "profile.json",
    "categories.jsonl",
    "clients.jsonl",
    "invoices.jsonl",
    "expenses.jsonl",
    receipt.fileUri,
    receipt.thumbUri,
  ]);
});

test("a backup holds no entitlement, usage or install id", async () => {
  const usage = buildUsage({ scans: 5, exports: 3, invoices: 3 });
  const install = await createInstall({ entitlement: PRO_ENTITLEMENT, usage });

  const archiveText = (await createArchive(install)).toString();

  expect(archiveText).toContain("plumslip-backup");
  expect(archiveText).not.toContain(install.store.getState().settings.installId);
  expect(archiveText).not.toMatch(/"tier"|"proof"|"scans"/);
});

test("sharing a backup stores its date", async () => {
  const install = await createInstall();
  await shareBackup(install, await createBackup(install, createTaskMonitor()));

  expect(install.store.getState().settings.lastBackupAt).toBe(TEST_NOW.toISOString());
});

test("a backup whose share sheet fails to open stores no date", async () => {
  const install = await createInstall();
  install.services.sharing.shareFile.mockRejectedValue(new Error("another share is open"));

  await expect(
    shareBackup(install, await createBackup(install, createTaskMonitor())),
  ).rejects.toThrow();
  expect(install.store.getState().settings.lastBackupAt).toBeNull();
});

test("a cancellation from the event loop stops the backup and leaves no file", async () => {
  const install = await createInstall({ expenses: [buildReceipt()] });
  const monitor = createTaskMonitor();
  setTimeout(monitor.cancelTask);

  await expect(createBackup(install, monitor)).rejects.toThrow(TaskCancelledError);
  expect(await install.services.fileSystem.listFiles("cache")).toEqual([]);
});
