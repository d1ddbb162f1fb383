import { resetData } from "@/src/actions/backup/resetData";
import { runLaunchTasks } from "@/src/actions/runLaunchTasks";
import { createScanQueue } from "@/src/actions/scan/scanQueue";
import { crashAtEachWrite } from "@/test/doubles/testContext";
import { createFileUri, readMediaFiles, writeMediaFiles } from "@/test/fixtures/files";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import {
  buildDraft,
  buildExtractionResult,
  buildUsage,
  PRO_ENTITLEMENT,
} from "@/test/fixtures/records";

import { buildReceipt, createInstall, readUserData } from "./backupContext";

const CLIENT = buildClient({ name: "Private client" });
const STATE = {
  expenses: [buildReceipt({ vendor: "Private vendor" })],
  invoices: [buildInvoice({ client: CLIENT, pdfUri: createFileUri("pdf") })],
  clients: [CLIENT],
  profile: { name: "Private studio", logoUri: createFileUri("png"), nextInvoiceNo: 2 },
  entitlement: PRO_ENTITLEMENT,
  usage: buildUsage({ scans: 5, exports: 3, invoices: 3 }),
};

test("a reset leaves the records of a new install", async () => {
  const install = await createInstall(STATE);
  await resetData(install);

  expect(readUserData(install)).toEqual(readUserData(await createInstall()));
});

test("a reset empties the cache", async () => {
  const install = await createInstall(STATE);
  install.services.fileSystem.writeBytes("cache/share/Expenses.xlsx", "rows");
  await resetData(install);

  expect(await install.services.fileSystem.listFiles("cache")).toEqual([]);
});

test("a reset keeps the entitlement, the usage, the install id and the lock", async () => {
  const install = await createInstall({ ...STATE, settings: { lockEnabled: true } });
  const { entitlement, usage, settings } = install.store.getState();
  await resetData(install);

  expect(install.store.getState()).toMatchObject({ entitlement, usage, settings });
});

test("a scan that answers after a reset does not recreate its draft", async () => {
  const draft = buildDraft({
    sourceType: "pdf",
    fileUri: createFileUri("pdf"),
    scan: { state: "waiting", failure: null },
  });
  const install = await createInstall({ expenses: [draft] });
  install.services.extractDocument.mockImplementation(async () => {
    await resetData(install);
    return { type: "success", result: buildExtractionResult() };
  });

  await createScanQueue(install).run();

  expect(install.store.getState().expenses.size).toBe(0);
});

test("after a kill at any write, the next launch has all of the data or no trace of it", async () => {
  const runs = await crashAtEachWrite(() => createInstall(STATE), resetData);

  for (const { didResolve, restarted } of runs) {
    await runLaunchTasks(restarted);
    const storedText = [...restarted.services.storage.values.values()].join();
    expect(storedText.includes("Private")).toBe(!didResolve);
    expect(readUserData(restarted)).toEqual(
      readUserData(await createInstall(didResolve ? {} : STATE)),
    );
  }
});

test("an ordinary launch keeps files that no record refers to", async () => {
  const install = await createInstall();
  const fileUri = createFileUri();
  writeMediaFiles(install, { [fileUri]: "photo" });
  await runLaunchTasks(install);

  expect(Object.keys(readMediaFiles(install))).toEqual([fileUri]);
});
