import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { AddressField, EmailField, NameField, TaxIdField } from "@/components/clients/PartyFields";
import { FieldMessage } from "@/components/form/FieldMessage";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { DocumentFields } from "@/components/profile/DocumentFields";
import { LogoPicker } from "@/components/profile/LogoPicker";
import { PaymentFields } from "@/components/profile/PaymentFields";
import { DiscardChangesSheet } from "@/components/sheet/DiscardChangesSheet";
import { type ProfileFields, requiresCertification } from "@/src/domain/invoices/profileForm";
import { useProfileActions } from "@/src/hooks/invoices/useProfileActions";
import { useProfileForm } from "@/src/hooks/invoices/useProfileForm";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useText } from "@/src/hooks/useText";

export function BusinessProfileScreen() {
  const { t, regionalFormat } = useText();
  const navigation = useNavigation();
  const { updateProfile } = useProfileActions();
  const { form, hasUnsavedChanges } = useProfileForm();
  const { control, handleSubmit } = form;
  const guard = useLeaveGuard(hasUnsavedChanges);

  async function saveFields(fields: ProfileFields) {
    await updateProfile(fields);
    showToast("success", t("invoices.profile.saved"));
    guard.allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }
  const saveTask = useAsyncTask(() =>
    handleSubmit(saveFields, () => showToast("error", t("common.fixErrors")))(),
  );

  return (
    <ScrollScreen
      isForm
      header={<ScreenHeader title={t("invoices.profile.title")} />}
      footer={
        <Button label={t("common.save")} isBusy={saveTask.isRunning} onPress={saveTask.run} />
      }
    >
      <Text variant="small" color="textMuted" align="center">
        {t("invoices.profile.help")}
      </Text>
      <LogoPicker />
      {requiresCertification(regionalFormat.region) && (
        <FieldMessage warning={t("invoices.profile.notCertified")} />
      )}
      <NameField control={control} name="name" label={t("invoices.profile.name")} />
      <AddressField control={control} name="address" />
      <EmailField control={control} name="email" />
      <TaxIdField control={control} name="taxId" />
      <PaymentFields control={control} />
      <DocumentFields control={control} />
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}
