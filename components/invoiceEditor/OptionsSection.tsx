import { useController } from "react-hook-form";

import { TextButton } from "@/components/base/TextButton";
import { DateField } from "@/components/form/DateField";
import { Disclosure } from "@/components/form/Disclosure";
import { useFormField } from "@/components/form/useFormField";
import { ListCard } from "@/components/list/ListCard";
import { SwitchRow } from "@/components/list/SwitchRow";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useText } from "@/src/hooks/useText";

export function OptionsSection({ control }: { control: InvoiceControl }) {
  const { t, formatDay } = useText();
  const supplyDate = useFormField({ control, name: "supplyDate" });
  const { value: isProForma, onChange: setIsProForma } = useController({
    control,
    name: "isProForma",
  }).field;
  const hasSupplyDate = supplyDate.value !== "";
  const summaryParts = [
    hasSupplyDate && formatDay(supplyDate.value),
    isProForma && t("invoices.editor.proForma"),
  ];

  return (
    <Disclosure
      title={t("invoices.editor.moreOptions")}
      summary={summaryParts.filter(Boolean).join(" · ")}
    >
      <DateField
        label={t("invoices.editor.supplyDate")}
        value={supplyDate.value}
        onChange={supplyDate.onChange}
      />
      {hasSupplyDate && (
        <TextButton
          label={t("invoices.editor.removeSupplyDate")}
          onPress={() => supplyDate.onChange("")}
        />
      )}
      <ListCard>
        <SwitchRow
          title={t("invoices.editor.proForma")}
          subtitle={t("invoices.editor.proFormaHelp")}
          value={isProForma}
          onChange={setIsProForma}
        />
      </ListCard>
    </Disclosure>
  );
}
