import { createEmptyStore } from "@/src/actions/launch";
import { TaskCancelledError } from "@/src/actions/progress";
import { runLaunchTasks } from "@/src/actions/runLaunchTasks";
import { formatInvoiceNumber, getNextInvoiceNumber } from "@/src/domain/invoices/invoiceNumber";
import { createTaskMonitor } from "@/test/doubles/taskMonitor";
import { crashAtEachWrite, launchApp } from "@/test/doubles/testContext";
import { createFileUri, readMediaFiles, writeMediaFiles } from "@/test/fixtures/files";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { buildExpense, buildUsage, PRO_ENTITLEMENT, TEST_NOW } from "@/test/fixtures/records";

import {
  buildReceipt,
  createArchive,
  createInstall,
  readUserData,
  restoreArchive,
  verifyArchive,
} from "./backupContext";

const BACKUP_RECEIPT = buildReceipt({ vendor: "From the backup" });
const CURRENT_RECEIPT = buildReceipt({ vendor: "On the phone" });

const createSource = (state = {}) => createInstall({ expenses: [BACKUP_RECEIPT], ...state });
const createTarget = (state = {}) => createInstall({ expenses: [CURRENT_RECEIPT], ...state });

/** Lets the first file be written, and runs `onSecondWrite` in place of opening the second. */
function interceptSecondWrite({ services: { fileSystem } }, onSecondWrite) {
  const { openWriter } = fileSystem;
  jest
    .spyOn(fileSystem, "openWriter")
    .mockImplementationOnce(openWriter)
    .mockImplementationOnce(onSecondWrite);
}

describe("with 600 receipts and 12 invoices", () => {
  let source;
  let archive;

  beforeAll(async () => {
    const client = buildClient();
    const logoUri = createFileUri("png");
    source = await createInstall({
      expenses: Array.from({ length: 600 }, () => buildReceipt({ notes: "東京🍕".repeat(100) })),
      invoices: Array.from({ length: 12 }, (_, index) =>
        buildInvoice({
          client,
          number: formatInvoiceNumber(index + 1),
          seller: { logoUri },
          pdfUri: createFileUri("pdf"),
        }),
      ),
      clients: [client],
      profile: { logoUri, nextInvoiceNo: 13 },
    });
    archive = await createArchive(source);
  });

  test("fault case 23: a clean install gets equal records and hashes, with INV-0013 next", async () => {
    const target = await createInstall();
    await restoreArchive(target, archive);

    const restored = readUserData(await launchApp(target.services));
    expect(restored).toEqual(readUserData(source));
    expect(getNextInvoiceNumber(restored.invoices, restored.profile.nextInvoiceNo)).toBe(
      "INV-0013",
    );
  });

  test("fault case 23: a truncated copy is refused and nothing changes", async () => {
    const target = await createTarget();

    const result = await verifyArchive(target, archive.subarray(0, archive.length / 2));

    expect(result).toEqual({ ok: false, reason: "damaged" });
    expect(readUserData(await launchApp(target.services))).toEqual(
      readUserData(await createTarget()),
    );
  });
});

test("a restore replaces the current records and removes their files", async () => {
  const [source, target] = [await createSource(), await createTarget()];
  await restoreArchive(target, await createArchive(source));

  expect(readUserData(target)).toEqual(readUserData(source));
});

test.each([
  ["is empty", ""],
  [
    "spans several chunks and contains ZIP signatures",
    "PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06".repeat(40_000),
  ],
])("a file that %s is restored intact", async (_description, content) => {
  const [source, target] = [await createSource(), await createTarget()];
  writeMediaFiles(source, { [BACKUP_RECEIPT.fileUri]: content });
  await restoreArchive(target, await createArchive(source));

  expect(readUserData(target)).toEqual(readUserData(source));
});

test("a record whose file was missing is restored without it", async () => {
  const [source, target] = [await createSource(), await createTarget()];
  await source.services.media.remove(BACKUP_RECEIPT.fileUri);
  await restoreArchive(target, await createArchive(source));

  expect(readUserData(target)).toEqual(readUserData(source));
});

test("an expense of a deleted category is restored under Other", async () => {
  const expense = buildExpense({ categoryId: "deleted" });
  const target = await createTarget();
  await restoreArchive(target, await createArchive(await createSource({ expenses: [expense] })));

  expect(target.store.getState().expenses.get(expense.id).categoryId).toBe("Other");
});

test("the device keeps its entitlement, usage, install id, lock and language", async () => {
  const usage = buildUsage({ scans: 5, exports: 3, invoices: 3 });
  const target = await createTarget({ usage, settings: { lockEnabled: true, language: "de" } });
  const { entitlement, settings } = target.store.getState();

  await restoreArchive(
    target,
    await createArchive(await createSource({ entitlement: PRO_ENTITLEMENT })),
  );

  expect(target.store.getState()).toMatchObject({
    entitlement,
    usage,
    settings: { ...settings, lastBackupAt: TEST_NOW.toISOString() },
  });
});

test("invoice numbers issued after the backup are not issued again", async () => {
  const target = await createTarget({ profile: { nextInvoiceNo: 20 } });
  await restoreArchive(
    target,
    await createArchive(await createSource({ profile: { nextInvoiceNo: 13 } })),
  );

  expect(target.store.getState().profile.nextInvoiceNo).toBe(20);
});

test("a restore runs the scan queue for the backup's waiting drafts", async () => {
  const target = await createTarget();
  await restoreArchive(target, await createArchive(await createSource()));

  expect(target.scanQueue.run).toHaveBeenCalled();
});

test("files that are already on the device are not written again", async () => {
  const install = await createSource();
  const archive = await createArchive(install);
  const openWriter = jest.spyOn(install.services.fileSystem, "openWriter");
  await restoreArchive(install, archive);

  expect(openWriter).not.toHaveBeenCalled();
});

test("a file whose name is in use with other content is restored under a new name", async () => {
  const install = await createSource();
  const archive = await createArchive(install);
  const originalContent = readMediaFiles(install)[BACKUP_RECEIPT.fileUri];
  writeMediaFiles(install, { [BACKUP_RECEIPT.fileUri]: Buffer.alloc(originalContent.length) });
  await restoreArchive(install, archive);

  const { fileUri } = install.store.getState().expenses.get(BACKUP_RECEIPT.id);
  expect(fileUri).not.toBe(BACKUP_RECEIPT.fileUri);
  expect(readMediaFiles(install)[fileUri]).toEqual(originalContent);
});

test("a cancelled restore changes nothing", async () => {
  const target = await createTarget();
  const monitor = createTaskMonitor();
  monitor.onProgress.mockImplementation(monitor.cancelTask);

  await expect(
    restoreArchive(target, await createArchive(await createSource()), monitor),
  ).rejects.toThrow(TaskCancelledError);
  expect(readUserData(target)).toEqual(readUserData(await createTarget()));
});

test("a cancelled restore keeps the keys and files of a store that could not be opened", async () => {
  const unreadable = await createTarget();
  const target = { ...unreadable, store: await createEmptyStore(unreadable.services) };
  const readDevice = async () => [
    await target.services.storage.getAllKeys(),
    readMediaFiles(target),
  ];
  const expected = await readDevice();
  const monitor = createTaskMonitor();
  monitor.onProgress.mockImplementation(monitor.cancelTask);

  await expect(
    restoreArchive(target, await createArchive(await createSource()), monitor),
  ).rejects.toThrow(TaskCancelledError);

  expect(await readDevice()).toEqual(expected);
});

test("a restore that fills the disk removes the files that it wrote", async () => {
  const target = await createTarget();
  interceptSecondWrite(target, () => Promise.reject(new Error("disk is full")));

  await expect(restoreArchive(target, await createArchive(await createSource()))).rejects.toThrow(
    "disk is full",
  );
  expect(readUserData(target)).toEqual(readUserData(await createTarget()));
});

test("after a kill between two files, the next launch has exactly the old data", async () => {
  const target = await createTarget();
  const archive = await createArchive(await createSource());
  await new Promise((signalKill) => {
    // The restore never resumes from this write, as in a killed process.
    interceptSecondWrite(target, () => new Promise(() => signalKill()));
    void restoreArchive(target, archive);
  });

  const restarted = await launchApp(target.services);
  await runLaunchTasks(restarted);

  expect(readUserData(restarted)).toEqual(readUserData(await createTarget()));
});

test("after a kill at any storage write, the next launch has exactly the old or the new data", async () => {
  const source = await createSource();
  const archive = await createArchive(source);

  const runs = await crashAtEachWrite(createTarget, (target) => restoreArchive(target, archive));

  expect(new Set(runs.map(({ didResolve }) => didResolve))).toEqual(new Set([false, true]));
  for (const { didResolve, restarted } of runs) {
    await runLaunchTasks(restarted);
    expect(readUserData(restarted)).toEqual(
      readUserData(didResolve ? source : await createTarget()),
    );
  }
});
