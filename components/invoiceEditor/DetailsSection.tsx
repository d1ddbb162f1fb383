import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { SectionHeader } from "@/components/content/SectionHeader";
import { CurrencyField } from "@/components/form/CurrencyField";
import { DateField } from "@/components/form/DateField";
import { FieldPair } from "@/components/form/FieldPair";
import { TextField } from "@/components/form/TextField";
import { useFormField } from "@/components/form/useFormField";
import { countDaysBetween, shiftDay } from "@/src/domain/dates";
import { PAYMENT_TERM_DAYS } from "@/src/domain/invoices/invoiceDefaults";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useText } from "@/src/hooks/useText";

/** Number, currency, dates and the due date shortcuts. */
export function DetailsSection({ control }: { control: InvoiceControl }) {
  const { t } = useText();
  const currency = useFormField({ control, name: "currency" });
  const issueDate = useFormField({ control, name: "issueDate" });
  const dueDate = useFormField({ control, name: "dueDate" });
  const termDays = countDaysBetween(issueDate.value, dueDate.value);

  /** A due date that matches a shortcut moves with the issue date. */
  function changeIssueDate(day: string) {
    issueDate.onChange(day);
    if (PAYMENT_TERM_DAYS.includes(termDays)) dueDate.onChange(shiftDay(day, termDays));
  }

  return (
    <>
      <SectionHeader title={t("invoices.editor.details")} />
      <FieldPair>
        <TextField
          control={control}
          name="number"
          label={t("invoices.editor.number")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <CurrencyField value={currency.value} onChange={currency.onChange} />
      </FieldPair>
      <FieldPair>
        <DateField
          label={t("invoices.editor.issueDate")}
          value={issueDate.value}
          onChange={changeIssueDate}
        />
        <DateField
          label={t("invoices.editor.dueDate")}
          value={dueDate.value}
          warning={termDays < 0 ? t("invoices.editor.dueBeforeIssue") : undefined}
          onChange={dueDate.onChange}
        />
      </FieldPair>
      <ChipGroup isScrolling label={t("invoices.editor.paymentTerm")}>
        {PAYMENT_TERM_DAYS.map((days) => (
          <Chip
            key={days}
            label={
              days === 0 ? t("invoices.editor.onReceipt") : t("invoices.editor.termDays", { days })
            }
            isSelected={days === termDays}
            onPress={() => dueDate.onChange(shiftDay(issueDate.value, days))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
