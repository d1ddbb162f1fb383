import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/base/Button";
import { SegmentedControl } from "@/components/base/SegmentedControl";
import { ExportSummary } from "@/components/exporting/ExportSummary";
import { MonthChecklist } from "@/components/exporting/MonthChecklist";
import { RemainingExportsNote } from "@/components/exporting/RemainingExportsNote";
import { SelectedExpenses } from "@/components/exporting/SelectedExpenses";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ListCard } from "@/components/list/ListCard";
import { SwitchRow } from "@/components/list/SwitchRow";
import {
  type ExportScope,
  isExportEmpty,
  selectExportRecords,
} from "@/src/domain/exporting/exportScope";
import { type ExportParameters, useExportRequest } from "@/src/hooks/exporting/useExportRequest";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/** `month` is the month that starts out checked. */
type ExportScreenProps = StaticScreenProps<{ mode?: "selection"; month?: string } | undefined>;

export function ExportScreen({ route: { params } }: ExportScreenProps) {
  const { t } = useText();
  const navigation = useNavigation();
  const expenses = useStore((state) => state.expenses);
  const invoices = useStore((state) => state.invoices);
  const [mode, setMode] = useState<ExportScope["mode"]>(
    params?.mode === "selection" ? "selection" : "months",
  );
  const [selectedMonths, setSelectedMonths] = useState<ReadonlySet<string>>(
    new Set(params?.month ? [params.month] : []),
  );
  const [isPack, setIsPack] = useState(false);

  const exportParameters: ExportParameters = {
    mode,
    format: isPack ? "pack" : "workbook",
    months: [...selectedMonths].join(","),
  };
  const request = useExportRequest(exportParameters);
  const records = selectExportRecords({ expenses, invoices }, request);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("exporting.title")} />}
      footer={
        <>
          <View>
            <ExportSummary request={request} records={records} />
            <RemainingExportsNote />
          </View>
          <Button
            label={t("exporting.generate")}
            isDisabled={isExportEmpty(records)}
            onPress={() => navigation.navigate("ExportPreview", exportParameters)}
          />
        </>
      }
    >
      <SegmentedControl
        label={t("exporting.scope")}
        segments={[
          { value: "selection", label: t("exporting.selectedItems") },
          { value: "months", label: t("exporting.months") },
        ]}
        value={mode}
        onChange={setMode}
      />
      <ListCard>
        <SwitchRow
          title={t("exporting.pack.title")}
          subtitle={t("exporting.pack.help")}
          value={isPack}
          onChange={setIsPack}
        />
      </ListCard>
      <DeferredContent>
        {mode === "months" ? (
          <MonthChecklist
            selectedMonths={selectedMonths}
            includesInvoices={isPack}
            onChange={setSelectedMonths}
          />
        ) : (
          <SelectedExpenses expenses={records.expenses} />
        )}
      </DeferredContent>
    </ScrollScreen>
  );
}
