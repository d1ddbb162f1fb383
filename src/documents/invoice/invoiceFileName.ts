import { createFileName } from "@/src/domain/fileName";
import type { Invoice } from "@/src/domain/invoices/invoice";

/** For example "INV-0042 Northwind Studio.pdf". */
export function getInvoiceFileName({ number, buyer }: Invoice): string {
  return createFileName(`${number} ${buyer.name}`, "pdf");
}
