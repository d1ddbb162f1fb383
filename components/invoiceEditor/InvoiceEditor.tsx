import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/base/Button";
import { TextField } from "@/components/form/TextField";
import { MissingSellerNotice } from "@/components/invoices/MissingSellerNotice";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { DiscardChangesSheet } from "@/components/sheet/DiscardChangesSheet";
import { MAX_NOTES_LENGTH } from "@/src/domain/fieldSchemas";
import type { InvoiceFields } from "@/src/domain/invoices/invoiceForm";
import { useInvoiceActions } from "@/src/hooks/invoices/useInvoiceActions";
import { type InvoiceFormSource, useInvoiceForm } from "@/src/hooks/invoices/useInvoiceForm";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { ClientSection } from "./ClientSection";
import { DetailsSection } from "./DetailsSection";
import { LineItemsSection } from "./LineItemsSection";
import { LiveTotal } from "./LiveTotal";
import { OptionsSection } from "./OptionsSection";
import { SellerSwitch } from "./SellerSwitch";
import { TaxSection } from "./TaxSection";

export function InvoiceEditor({ original, template }: InvoiceFormSource) {
  const { t } = useText();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { saveInvoice } = useInvoiceActions();
  // The id is generated once, so a second tap on Save writes the same record.
  const [invoiceId] = useState(() => original?.id ?? createId());
  const { form, hasUnsavedChanges } = useInvoiceForm({ original, template });
  const { control, handleSubmit, setError } = form;
  const guard = useLeaveGuard(hasUnsavedChanges);

  function reportErrors() {
    showToast("error", t("common.fixErrors"));
  }

  async function saveFields(fields: InvoiceFields) {
    const outcome = await saveInvoice(invoiceId, fields);
    if (outcome.ok) {
      guard.allowLeave();
      navigation.dispatch(StackActions.popTo("InvoiceDetail", { invoiceId }));
    } else if (outcome.reason === "duplicateNumber") {
      setError("number", { message: outcome.reason }, { shouldFocus: true });
      reportErrors();
    } else {
      navigation.navigate("Paywall", { reason: "invoices" });
    }
  }
  const saveTask = useAsyncTask(() => handleSubmit(saveFields, reportErrors)());

  return (
    <ScrollScreen
      isForm
      header={
        <ScreenHeader
          leading="close"
          title={t(original ? "invoices.editor.editTitle" : "invoices.new")}
        />
      }
      footer={
        <>
          <LiveTotal control={control} />
          <Button label={t("common.save")} isBusy={saveTask.isRunning} onPress={saveTask.run} />
        </>
      }
    >
      <MissingSellerNotice />
      {original && <SellerSwitch control={control} savedSeller={original.seller} />}
      <ClientSection form={form} />
      <DetailsSection control={control} />
      <LineItemsSection form={form} />
      <TaxSection control={control} />
      <TextField
        control={control}
        name="notes"
        label={t("common.fields.notes")}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <OptionsSection control={control} />
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}
