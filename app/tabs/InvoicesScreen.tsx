import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/base/Button";
import { IconButton } from "@/components/base/IconButton";
import { EmptyState } from "@/components/content/EmptyState";
import { InvoiceOverview } from "@/components/invoices/InvoiceOverview";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { TabHeader } from "@/components/layout/TabHeader";
import { listInvoices } from "@/src/domain/invoices/invoiceList";
import { useQuotaGate } from "@/src/hooks/subscription/useQuotaGate";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function InvoicesScreen() {
  const { t } = useText();
  const navigation = useNavigation();
  const invoices = useStore((state) => state.invoices);
  const runWithQuota = useQuotaGate("invoices");
  const openEditor = () => runWithQuota(() => navigation.navigate("InvoiceEditor"));

  if (invoices.size === 0) {
    return (
      <ScrollScreen header={<TabHeader title={t("common.tabs.Invoices")} />}>
        <EmptyState
          icon="document-text-outline"
          title={t("invoices.list.emptyTitle")}
          message={t("invoices.list.emptyMessage")}
        >
          <Button icon="add" label={t("invoices.new")} onPress={openEditor} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Invoices")}>
        <IconButton variant="filled" icon="add" label={t("invoices.new")} onPress={openEditor} />
      </TabHeader>
      <DeferredContent>
        <InvoiceOverview invoices={listInvoices(invoices)} />
      </DeferredContent>
    </Screen>
  );
}
