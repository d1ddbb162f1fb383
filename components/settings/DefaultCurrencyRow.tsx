import { useState } from "react";

import { CurrencySheet } from "@/components/form/CurrencySheet";
import { MenuRow } from "@/components/list/MenuRow";
import { useProfileActions } from "@/src/hooks/invoices/useProfileActions";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function DefaultCurrencyRow() {
  const { t } = useText();
  const currency = useStore((state) => state.profile.defaultCurrency);
  const { updateProfile } = useProfileActions();
  const changeTask = useAsyncTask((defaultCurrency: string) => updateProfile({ defaultCurrency }));
  const [isOpen, setIsOpen] = useState(false);
  const title = t("settings.defaultCurrency");

  return (
    <>
      <MenuRow
        icon="cash-outline"
        title={title}
        subtitle={currency}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          title={title}
          value={currency}
          onChange={changeTask.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
