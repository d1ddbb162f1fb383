import { Button } from "@/components/base/Button";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { useInvoiceActions } from "@/src/hooks/invoices/useInvoiceActions";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useCooldown } from "@/src/hooks/useCooldown";
import { useText } from "@/src/hooks/useText";

/** Keeps the second tap of a double tap from undoing the first. */
const TOGGLE_COOLDOWN_MS = 400;

export function InvoiceButtons({ invoice }: { invoice: Invoice }) {
  const { t } = useText();
  const { markInvoicePaid, markInvoiceUnpaid, shareInvoice } = useInvoiceActions();
  const cooldown = useCooldown(TOGGLE_COOLDOWN_MS);
  const isPaid = invoice.status === "paid";

  const shareTask = useAsyncTask(() => shareInvoice(invoice), "invoices.detail.shareFailed");
  const toggleTask = useAsyncTask(() => {
    cooldown.start();
    return isPaid ? markInvoiceUnpaid(invoice.id) : markInvoicePaid(invoice.id);
  });

  return (
    <>
      <Button
        icon="share-outline"
        label={t("invoices.detail.share")}
        isBusy={shareTask.isRunning}
        onPress={shareTask.run}
      />
      <Button
        variant="secondary"
        icon={isPaid ? "arrow-undo-outline" : "checkmark-circle-outline"}
        label={t(isPaid ? "invoices.detail.markUnpaid" : "invoices.detail.markPaid")}
        isBusy={toggleTask.isRunning || cooldown.isActive}
        onPress={toggleTask.run}
      />
    </>
  );
}
