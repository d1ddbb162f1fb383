import { useState } from "react";

import { Button } from "@/components/base/Button";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { useInvoiceActions } from "@/src/hooks/invoices/useInvoiceActions";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";

export function DeleteInvoiceButton({ invoice }: { invoice: Invoice }) {
  const { t, formatMoney } = useText();
  const { deleteInvoice } = useInvoiceActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDelete() {
    await deleteInvoice(invoice.id);
    showToast("success", t("invoices.detail.deleted"));
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("invoices.detail.deleteTitle")}
          message={t("invoices.detail.deleteMessage", {
            number: invoice.number,
            client: invoice.buyer.name,
            amount: formatMoney(invoice.total, invoice.currency),
          })}
          confirmLabel={t("common.delete")}
          onConfirm={confirmDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
