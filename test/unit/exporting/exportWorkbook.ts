import { prepareExport } from "@/src/actions/exporting/prepareExport";
import { createTestContext } from "@/test/doubles/testContext";
import { parseWorkbook } from "@/test/fixtures/workbooks";

export function createMonthsRequest(monthKeys = ["2026-04"], format = "workbook") {
  return { format, scope: { mode: "months", monthKeys: new Set(monthKeys) } };
}

/** Exports from a store that holds `state`, and parses the file. */
export async function exportWorkbook(state, request = createMonthsRequest()) {
  const prepared = await prepareExport(await createTestContext(state), request);
  return { ...prepared, workbook: await parseWorkbook(prepared.bytes) };
}
