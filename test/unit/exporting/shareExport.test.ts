import { prepareExport } from "@/src/actions/exporting/prepareExport";
import { shareExport } from "@/src/actions/exporting/shareExport";
import { writeWorkbookFile } from "@/src/actions/exporting/writeExportFile";
import { updateRecords } from "@/src/store/changes";
import { createTestContext } from "@/test/doubles/testContext";
import { buildExpense, buildUsage, PRO_ENTITLEMENT } from "@/test/fixtures/records";

import { createMonthsRequest } from "./exportWorkbook";

const EXPENSE = buildExpense();

function createContext(exportCount, state = {}) {
  const usage = buildUsage({ exports: exportCount });
  return createTestContext({ expenses: [EXPENSE], usage, ...state });
}

async function generateAndShareExport(context) {
  const prepared = await prepareExport(context, createMonthsRequest());
  return shareExport(context, prepared, await writeWorkbookFile(context, prepared));
}

const getExportCount = ({ store }) => store.getState().usage[0].exports;

test("the share sheet gets the named file with Excel's MIME type", async () => {
  const context = await createContext(0);
  await generateAndShareExport(context);

  expect(context.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Expenses 2026-04\.xlsx$/),
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  );
});

test("a preview is not counted", async () => {
  const context = await createContext(0);
  await prepareExport(context, createMonthsRequest());

  expect(getExportCount(context)).toBe(0);
});

test("the last free export can be generated and shared again", async () => {
  const context = await createContext(2);
  await generateAndShareExport(context);

  expect(await generateAndShareExport(context)).toEqual({ ok: true });
  expect(getExportCount(context)).toBe(3);
});

test("the same month counts again after an edit", async () => {
  const context = await createContext(0);
  await generateAndShareExport(context);
  await context.store.commit(() => [updateRecords("expenses", [EXPENSE.id], { total: 1 })]);
  await generateAndShareExport(context);

  expect(getExportCount(context)).toBe(2);
});

test("a fourth export is refused before the share sheet opens", async () => {
  const context = await createContext(3);

  expect(await generateAndShareExport(context)).toEqual({ ok: false, reason: "quotaExceeded" });
  expect(context.services.sharing.shareFile).not.toHaveBeenCalled();
});

test("Pro has no limit", async () => {
  const context = await createContext(3, { entitlement: PRO_ENTITLEMENT });

  expect(await generateAndShareExport(context)).toEqual({ ok: true });
});

test("an export whose share sheet fails to open is not counted", async () => {
  const context = await createContext(0);
  context.services.sharing.shareFile.mockRejectedValue(new Error("another share is open"));

  await expect(generateAndShareExport(context)).rejects.toThrow("another share is open");
  expect(getExportCount(context)).toBe(0);
});
