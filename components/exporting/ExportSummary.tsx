import { View } from "react-native";

import { Text } from "@/components/base/Text";
import {
  countSheets,
  type ExportRecords,
  type ExportRequest,
  isExportEmpty,
} from "@/src/domain/exporting/exportScope";
import { useText } from "@/src/hooks/useText";
import type { Localizer } from "@/src/i18n/localizer";

interface ExportSummaryProps {
  request: ExportRequest;
  records: ExportRecords;
}

/** For example "24 expenses · 3 sheets", over the count of drafts that are left out. */
export function ExportSummary(props: ExportSummaryProps) {
  const localizer = useText();
  const { draftCount } = props.records;
  return (
    <View aria-live="polite">
      <Text variant="bodyStrong" align="center">
        {formatSummary(props, localizer)}
      </Text>
      {draftCount > 0 && (
        <Text variant="smallStrong" color="warning" align="center">
          {localizer.t("exporting.draftsLeftOut", { count: draftCount })}
        </Text>
      )}
    </View>
  );
}

function formatSummary({ request, records }: ExportSummaryProps, { t }: Localizer): string {
  const { mode } = request.scope;
  const expenseText = t("common.expenseCount", { count: records.expenses.length });
  if (isExportEmpty(records)) return mode === "months" ? t("exporting.chooseMonths") : expenseText;

  const detailText =
    request.format === "pack"
      ? t("invoices.count", { count: records.invoices.length })
      : t("exporting.sheetCount", { count: countSheets(records, mode) });
  return `${expenseText} · ${detailText}`;
}
