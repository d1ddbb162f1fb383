import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm, type UseFormReturn, useWatch } from "react-hook-form";

import type { Invoice } from "@/src/domain/invoices/invoice";
import {
  createDuplicateValues,
  createNewInvoiceValues,
} from "@/src/domain/invoices/invoiceDefaults";
import {
  calculateLiveTotals,
  createInvoiceFormSchema,
  formatInvoice,
  type InvoiceFields,
  type InvoiceValues,
} from "@/src/domain/invoices/invoiceForm";

import { useToday } from "./useClock";
import { useSession } from "./useSession";
import { useText } from "./useText";

export type InvoiceControl = Control<InvoiceValues, unknown, InvoiceFields>;
export type InvoiceForm = UseFormReturn<InvoiceValues, unknown, InvoiceFields>;

/** With neither invoice, the form starts a new one. */
export interface InvoiceFormSource {
  /** The invoice to edit. */
  original?: Invoice;
  /** The invoice to duplicate. */
  template?: Invoice;
}

/** Subscribes to no value, so that a keystroke renders only the fields and totals that it changes. */
export function useInvoiceForm({ original, template }: InvoiceFormSource): InvoiceForm {
  const { store, services } = useSession();
  const { language, regionalFormat } = useText();
  const { decimalSeparator } = regionalFormat;
  const today = useToday();

  const [defaultValues] = useState(() => {
    if (original) return formatInvoice(original, decimalSeparator);
    const context = {
      ...store.getState(),
      today,
      language,
      decimalSeparator,
      createId: services.createId,
    };
    return template ? createDuplicateValues(template, context) : createNewInvoiceValues(context);
  });

  return useForm<InvoiceValues, unknown, InvoiceFields>({
    defaultValues,
    resolver: zodResolver(createInvoiceFormSchema(decimalSeparator)),
  });
}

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
