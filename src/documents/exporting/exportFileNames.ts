import type { ExportRecords, ExportScope } from "@/src/domain/exporting/exportScope";
import { createFileName } from "@/src/domain/fileName";
import type { Localizer } from "@/src/i18n/localizer";

/** For example "Expenses 2026-03 to 2026-04.xlsx". A selection is named by its first and last day. */
export function createExportFileNames(
  { expenses, monthKeys }: ExportRecords,
  mode: ExportScope["mode"],
  { t }: Localizer,
) {
  const dates = mode === "months" ? monthKeys : expenses.map(({ date }) => date);
  const from = dates[0] ?? "";
  const to = dates.at(-1) ?? from;
  const period = from === to ? from : t("exporting.files.period", { from, to });
  return {
    workbook: createFileName(t("exporting.files.workbook", { period }), "xlsx"),
    register: createFileName(t("exporting.files.register", { period }), "xlsx"),
    pack: createFileName(t("exporting.files.pack", { period }), "zip"),
  };
}
