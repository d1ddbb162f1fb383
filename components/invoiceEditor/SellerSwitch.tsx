import { useController } from "react-hook-form";

import { ListCard } from "@/components/list/ListCard";
import { SwitchRow } from "@/components/list/SwitchRow";
import { isSameSeller, type Seller } from "@/src/domain/invoices/businessProfile";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/** Lets an edited invoice keep `savedSeller`. Shows nothing while the profile equals it. */
export function SellerSwitch({
  control,
  savedSeller,
}: {
  control: InvoiceControl;
  savedSeller: Seller;
}) {
  const { t } = useText();
  const { value, onChange } = useController({ control, name: "usesCurrentProfile" }).field;
  const isUnchanged = useStore((state) => isSameSeller(state.profile, savedSeller));
  if (isUnchanged) return null;

  return (
    <ListCard>
      <SwitchRow
        title={t("invoices.editor.useProfile")}
        subtitle={t("invoices.editor.useProfileHelp")}
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
