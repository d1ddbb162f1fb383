import type { Invoice } from "@/src/domain/invoices/invoice";
import { getInvoiceStatus } from "@/src/domain/invoices/invoiceStatus";
import type { Language } from "@/src/domain/locale";

import { createInvoiceLocalizer } from "./invoiceLocalizer";
import { listBankDetails } from "./paymentSection";

/** Returns a payment reminder as plain text, for any mail or messaging app. */
export function createReminder(
  invoice: Invoice,
  language: Language,
  today: string,
): { subject: string; message: string } {
  const { seller, number } = invoice;
  const localizer = createInvoiceLocalizer({ ...invoice, language });
  const { t, formatDay, formatMoney } = localizer;
  const isOverdue = getInvoiceStatus(invoice, today) === "overdue";
  const bankLines = listBankDetails(invoice, localizer).map((detail) =>
    t("invoiceDocument.labeledValue", { ...detail }),
  );

  const paragraphs = [
    t("invoiceDocument.reminder.greeting"),
    t(isOverdue ? "invoiceDocument.reminder.overdue" : "invoiceDocument.reminder.upcoming", {
      number,
      total: formatMoney(invoice.total),
      issueDate: formatDay(invoice.issueDate),
      dueDate: formatDay(invoice.dueDate),
    }),
    bankLines.join("\n"),
    seller.paymentDetails,
    t("invoiceDocument.reminder.alreadyPaid"),
    `${t("invoiceDocument.reminder.closing")}\n${seller.name}`.trim(),
  ];
  return {
    subject: t("invoiceDocument.reminder.subject", { number }),
    message: paragraphs.filter((paragraph) => paragraph !== "").join("\n\n"),
  };
}
