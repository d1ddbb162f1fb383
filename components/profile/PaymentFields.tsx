import { useFormState, useWatch } from "react-hook-form";

import { Disclosure } from "@/components/form/Disclosure";
import { TextField } from "@/components/form/TextField";
import { MAX_DESCRIPTION_LENGTH } from "@/src/domain/fieldSchemas";
import { formatIban, normalizeBankCode } from "@/src/domain/invoices/profileForm";
import type { ProfileControl } from "@/src/hooks/invoices/useProfileForm";
import { useText } from "@/src/hooks/useText";

export function PaymentFields({ control }: { control: ProfileControl }) {
  const { t } = useText();
  const { errors } = useFormState({ control });
  const [iban, paymentDetails] = useWatch({ control, name: ["iban", "paymentDetails"] });
  return (
    <Disclosure
      title={t("invoices.profile.payment")}
      summary={iban || paymentDetails || t("invoices.profile.paymentSummary")}
      hasError={Boolean(errors.iban ?? errors.bic)}
    >
      <TextField
        control={control}
        name="iban"
        label="IBAN"
        hint={t("invoices.profile.ibanHelp")}
        autoCapitalize="characters"
        autoCorrect={false}
        normalizeText={formatIban}
      />
      <TextField
        control={control}
        name="bic"
        label="BIC"
        hint={t("invoices.profile.bicHelp")}
        autoCapitalize="characters"
        autoCorrect={false}
        normalizeText={normalizeBankCode}
      />
      <TextField
        control={control}
        name="paymentDetails"
        label={t("invoices.profile.paymentDetails")}
        hint={t("invoices.profile.paymentDetailsHelp")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </Disclosure>
  );
}
