import { Disclosure } from "@/components/form/Disclosure";
import { TextField } from "@/components/form/TextField";
import { useFormField } from "@/components/form/useFormField";
import { MAX_DESCRIPTION_LENGTH } from "@/src/domain/fieldSchemas";
import { getNextInvoiceNumber } from "@/src/domain/invoices/invoiceNumber";
import { parseSequenceField } from "@/src/domain/invoices/profileForm";
import type { ProfileControl } from "@/src/hooks/invoices/useProfileForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/** The footer and the next invoice number. */
export function DocumentFields({ control }: { control: ProfileControl }) {
  const { t, regionalFormat } = useText();
  const invoices = useStore((state) => state.invoices);
  const { value, error } = useFormField({ control, name: "nextInvoiceNo" });
  const sequence = parseSequenceField(value, regionalFormat.decimalSeparator);
  const nextNumberText = sequence.ok
    ? t("invoices.profile.nextNumberHelp", {
        number: getNextInvoiceNumber(invoices, sequence.value),
      })
    : undefined;

  return (
    <Disclosure
      title={t("invoices.profile.more")}
      summary={nextNumberText}
      hasError={error !== undefined}
    >
      <TextField
        control={control}
        name="footer"
        label={t("invoices.profile.footer")}
        hint={t("invoices.profile.footerHelp")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="nextInvoiceNo"
        label={t("invoices.profile.nextNumber")}
        hint={nextNumberText}
        inputMode="numeric"
      />
    </Disclosure>
  );
}
