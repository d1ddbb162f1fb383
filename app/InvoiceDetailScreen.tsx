import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/base/IconButton";
import { NotFound } from "@/components/content/NotFound";
import { DeleteInvoiceButton } from "@/components/invoices/DeleteInvoiceButton";
import { InvoiceButtons } from "@/components/invoices/InvoiceButtons";
import { InvoiceHero } from "@/components/invoices/InvoiceHero";
import { InvoiceMenu } from "@/components/invoices/InvoiceMenu";
import { InvoicePreview } from "@/components/invoices/InvoicePreview";
import { MissingSellerNotice } from "@/components/invoices/MissingSellerNotice";
import { PaidDateField } from "@/components/invoices/PaidDateField";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { useDetailRecord } from "@/src/hooks/useDetailRecord";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function InvoiceDetailScreen({ route }: StaticScreenProps<{ invoiceId: string }>) {
  const { t } = useText();
  const navigation = useNavigation();
  const { invoiceId } = route.params;
  const invoice = useDetailRecord(useStore((state) => state.invoices.get(invoiceId)));
  if (!invoice) return <NotFound />;

  const openEditor = () => navigation.navigate("InvoiceEditor", { invoiceId });
  const editButton = (
    <IconButton
      variant="plain"
      icon="create-outline"
      label={t("common.edit")}
      onPress={openEditor}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={invoice.number} action={editButton} />}
      footer={<InvoiceButtons invoice={invoice} />}
    >
      <InvoiceHero invoice={invoice} />
      {invoice.seller.name === "" && <MissingSellerNotice onEdit={openEditor} />}
      <InvoicePreview invoice={invoice} />
      <PaidDateField invoice={invoice} />
      <InvoiceMenu invoice={invoice} />
      <DeleteInvoiceButton invoice={invoice} />
    </ScrollScreen>
  );
}
