import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/list/ListCard";
import { MenuRow } from "@/components/list/MenuRow";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { useInvoiceActions } from "@/src/hooks/invoices/useInvoiceActions";
import { useQuotaGate } from "@/src/hooks/subscription/useQuotaGate";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";

export function InvoiceMenu({ invoice }: { invoice: Invoice }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { printInvoice, shareReminder } = useInvoiceActions();
  const runWithQuota = useQuotaGate("invoices");
  const reminderTask = useAsyncTask(() => shareReminder(invoice), "invoices.detail.shareFailed");
  const printTask = useAsyncTask(() => printInvoice(invoice), "invoices.detail.printFailed");

  return (
    <ListCard hasTiles>
      {invoice.status === "unpaid" && (
        <MenuRow
          icon="notifications-outline"
          title={t("invoices.detail.remind")}
          subtitle={t("invoices.detail.remindHelp")}
          onPress={reminderTask.run}
        />
      )}
      <MenuRow
        icon="copy-outline"
        title={t("invoices.detail.duplicate")}
        subtitle={t("invoices.detail.duplicateHelp")}
        onPress={() =>
          runWithQuota(() => navigation.navigate("InvoiceEditor", { templateId: invoice.id }))
        }
      />
      <MenuRow
        icon="print-outline"
        title={t("invoices.detail.print")}
        isBusy={printTask.isRunning}
        onPress={printTask.run}
      />
    </ListCard>
  );
}
