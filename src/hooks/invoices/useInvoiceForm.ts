import type { Control, UseFormReturn } from "react-hook-form";

import type { Invoice } from "@/src/domain/invoices/invoice";
import {
  createDuplicateValues,
  createNewInvoiceValues,
} from "@/src/domain/invoices/invoiceDefaults";
import {
  createInvoiceFormSchema,
  formatInvoice,
  type InvoiceFields,
  type InvoiceValues,
} from "@/src/domain/invoices/invoiceForm";
import { useRestorableForm } from "@/src/hooks/forms/useRestorableForm";
import { useToday } from "@/src/hooks/useClock";
import { useSession } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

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
export function useInvoiceForm({ original, template }: InvoiceFormSource) {
  const { store, services } = useSession();
  const { language, regionalFormat } = useText();
  const { decimalSeparator } = regionalFormat;
  const today = useToday();

  return useRestorableForm(createInvoiceFormSchema(decimalSeparator), () => {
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
}
