import { useState } from "react";

import { MenuRow } from "@/components/list/MenuRow";
import { useText } from "@/src/hooks/useText";

import { ResetDataSheet } from "./ResetDataSheet";

export function ResetDataRow() {
  const { t } = useText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon="trash-outline"
        title={t("backup.reset.action")}
        titleColor="danger"
        subtitle={t("backup.reset.help")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ResetDataSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
