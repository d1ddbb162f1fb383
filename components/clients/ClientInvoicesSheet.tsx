import { InvoiceList } from "@/components/invoices/InvoiceList";
import { Sheet } from "@/components/sheet/Sheet";
import type { Client } from "@/src/domain/invoices/client";
import { listInvoices } from "@/src/domain/invoices/invoiceList";
import { useStore } from "@/src/hooks/useStore";

/** Stays open under the invoice that is tapped, so that several can be reassigned in turn. */
export function ClientInvoicesSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const invoices = useStore((state) => state.invoices);
  return (
    <Sheet title={client.name} hasOwnScrolling onClose={onClose}>
      <InvoiceList
        invoices={listInvoices(invoices).filter(({ clientId }) => clientId === client.id)}
      />
    </Sheet>
  );
}
