import { useWatch } from "react-hook-form";

import { calculateLiveTotals } from "@/src/domain/invoices/invoiceForm";
import { useText } from "@/src/hooks/useText";

import type { InvoiceControl } from "./useInvoiceForm";

/** Returns the formatted totals of what has been typed so far. */
export function useLiveTotals(control: InvoiceControl) {
  const { formatMoney, regionalFormat } = useText();
  const [lineItems, taxRatePct, currency] = useWatch({
    control,
    name: ["lineItems", "taxRatePct", "currency"],
  });
  const totals = calculateLiveTotals(
    { lineItems, taxRatePct, currency },
    regionalFormat.decimalSeparator,
  );
  return {
    subtotal: formatMoney(totals.subtotal, currency),
    tax: formatMoney(totals.taxAmount, currency),
    total: formatMoney(totals.total, currency),
  };
}
