import { ScanPrompt } from "@/components/scan/ScanPrompt";
import { listMonthOptions, setMonthsSelected } from "@/src/domain/exporting/monthOptions";
import { useSpending } from "@/src/hooks/expenses/useSpending";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

import { YearSection } from "./YearSection";

interface MonthChecklistProps {
  selectedMonths: ReadonlySet<string>;
  /** Also lists the months that have only invoices. */
  includesInvoices: boolean;
  onChange: (selectedMonths: ReadonlySet<string>) => void;
}

export function MonthChecklist({
  selectedMonths,
  includesInvoices,
  onChange,
}: MonthChecklistProps) {
  const { t } = useText();
  const spending = useSpending();
  const invoices = useStore((state) => state.invoices);
  const years = listMonthOptions(spending, includesInvoices ? [...invoices.values()] : []);

  if (years.length === 0) {
    return (
      <ScanPrompt
        icon="grid-outline"
        title={t("exporting.empty.title")}
        message={t("exporting.empty.message")}
      />
    );
  }
  return years.map((options) => (
    <YearSection
      key={options.year}
      options={options}
      selectedMonths={selectedMonths}
      onChange={(monthKeys, isSelected) =>
        onChange(setMonthsSelected(selectedMonths, monthKeys, isSelected))
      }
    />
  ));
}
