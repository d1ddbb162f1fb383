import { CurrencyField } from "@/components/form/CurrencyField";
import { DateField } from "@/components/form/DateField";
import { FieldPair } from "@/components/form/FieldPair";
import { TextField } from "@/components/form/TextField";
import { useFormField } from "@/components/form/useFormField";
import type { ExpenseForm } from "@/src/hooks/expenses/useExpenseForm";
import { useText } from "@/src/hooks/useText";

/** Vendor, date and currency. */
export function HeaderFields({ form }: { form: ExpenseForm }) {
  const { t } = useText();
  const { control, flags, markFieldChecked } = form;
  const date = useFormField({ control, name: "date" });
  const currency = useFormField({ control, name: "currency" });

  function changeDate(day: string) {
    date.onChange(day);
    markFieldChecked("date");
  }

  function changeCurrency(code: string) {
    currency.onChange(code);
    markFieldChecked("currency");
  }

  return (
    <>
      <TextField
        control={control}
        name="vendor"
        label={t("common.fields.vendor")}
        warning={flags.vendor && t(`scan.flags.${flags.vendor}`)}
        autoCapitalize="words"
        autoCorrect={false}
        onTextChange={form.handleVendorChange}
      />
      <FieldPair>
        <DateField
          label={t("common.fields.date")}
          value={date.value}
          error={date.error}
          warning={flags.date && t(`scan.flags.${flags.date}`)}
          onChange={changeDate}
        />
        <CurrencyField
          value={currency.value}
          warning={flags.currency && t(`scan.flags.${flags.currency}`)}
          onChange={changeCurrency}
        />
      </FieldPair>
    </>
  );
}
