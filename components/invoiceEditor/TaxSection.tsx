import { TextField } from "@/components/form/TextField";
import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import { formatTaxRateField, parseTaxRateField } from "@/src/domain/invoices/taxRateField";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useLiveTotals } from "@/src/hooks/invoices/useLiveTotals";
import { useText } from "@/src/hooks/useText";

export function TaxSection({ control }: { control: InvoiceControl }) {
  const { t, regionalFormat } = useText();
  const { decimalSeparator } = regionalFormat;
  const { subtotal, tax } = useLiveTotals(control);

  function normalizeRate(text: string) {
    const rate = parseTaxRateField(text, decimalSeparator);
    return rate.ok ? formatTaxRateField(rate.value, decimalSeparator) : text;
  }

  return (
    <>
      <TextField
        control={control}
        name="taxRatePct"
        label={t("invoices.editor.taxRate")}
        inputMode="decimal"
        placeholder="0"
        suffix="%"
        normalizeText={normalizeRate}
      />
      <ListCard>
        <DetailRow label={t("common.fields.subtotal")} value={subtotal} />
        <DetailRow label={t("common.fields.tax")} value={tax} />
      </ListCard>
    </>
  );
}
