import type { ExportRequest, ExportScope } from "@/src/domain/exporting/exportScope";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";

/** An `ExportRequest` as navigation parameters. A link can put any text in them. */
export type ExportParameters = {
  mode?: ExportScope["mode"];
  format?: ExportRequest["format"];
  /** Month keys, separated by commas. */
  months?: string;
};

export function useExportRequest({ mode, format, months }: ExportParameters): ExportRequest {
  const selectedIds = useExpenseSelection((selection) => selection.selectedIds);
  return {
    format: format === "pack" ? "pack" : "workbook",
    scope:
      mode === "selection"
        ? { mode, expenseIds: selectedIds ?? new Set() }
        : { mode: "months", monthKeys: new Set(String(months).match(/\d{4}-\d{2}/g)) },
  };
}
