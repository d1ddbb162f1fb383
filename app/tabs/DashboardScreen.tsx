import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { BackupReminder } from "@/components/backup/BackupReminder";
import { IconButton } from "@/components/base/IconButton";
import { DraftsNotice } from "@/components/dashboard/DraftsNotice";
import { LatestExpenses } from "@/components/dashboard/LatestExpenses";
import { MonthPicker } from "@/components/dashboard/MonthPicker";
import { MonthTotals } from "@/components/dashboard/MonthTotals";
import { OtherMonthNotice } from "@/components/dashboard/OtherMonthNotice";
import { QuickActions } from "@/components/dashboard/QuickActions";
import { SpendingCharts } from "@/components/dashboard/SpendingCharts";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { TabHeader } from "@/components/layout/TabHeader";
import { RemainingScansNotice } from "@/components/scan/RemainingScansNotice";
import { ScanPrompt } from "@/components/scan/ScanPrompt";
import { AdBanner } from "@/components/subscription/AdBanner";
import { getMonthKey } from "@/src/domain/dates";
import { useSpending } from "@/src/hooks/expenses/useSpending";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";

export function DashboardScreen() {
  const { t } = useText();
  const navigation = useNavigation();
  const currentMonthKey = getMonthKey(useToday());
  // Null follows the current month, also when that changes while the app is open.
  const [selectedMonthKey, setSelectedMonthKey] = useState<string | null>(null);
  const months = useSpending();

  const monthKey = selectedMonthKey ?? currentMonthKey;
  const month = months.find((candidate) => candidate.monthKey === monthKey);
  const showMonth = (key: string) => setSelectedMonthKey(key === currentMonthKey ? null : key);

  return (
    <ScrollScreen
      header={
        <TabHeader title={t("common.tabs.Dashboard")}>
          <IconButton
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </TabHeader>
      }
    >
      <MonthPicker
        monthKey={monthKey}
        currentMonthKey={currentMonthKey}
        months={months}
        onChange={showMonth}
      />
      <OtherMonthNotice shownMonthKey={monthKey} onShowMonth={showMonth} />
      {month ? (
        <>
          <MonthTotals
            month={month}
            months={months}
            isCurrentMonth={monthKey === currentMonthKey}
          />
          <QuickActions monthKey={monthKey} />
        </>
      ) : (
        <ScanPrompt title={t("dashboard.empty.title")} message={t("dashboard.empty.message")} />
      )}
      <DraftsNotice />
      <RemainingScansNotice />
      {month && <SpendingCharts month={month} months={months} />}
      <DeferredContent>
        <LatestExpenses monthKey={selectedMonthKey} />
        <BackupReminder />
        <AdBanner />
      </DeferredContent>
    </ScrollScreen>
  );
}
