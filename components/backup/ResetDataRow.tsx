import { useState } from "react";

import { MenuRow } from "@/components/list/MenuRow";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { useBackupActions } from "@/src/hooks/backup/useBackupActions";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";

import { BackupOfferSheet } from "./BackupOfferSheet";

export function ResetDataRow() {
  const { t } = useText();
  const { resetData } = useBackupActions();
  const [step, setStep] = useState<"offerBackup" | "confirm" | null>(null);
  const closeSheet = () => setStep(null);

  async function handleConfirm() {
    await resetData();
    showToast("success", t("backup.reset.done"));
    closeSheet();
  }

  return (
    <>
      <MenuRow
        icon="trash-outline"
        title={t("backup.reset.action")}
        titleColor="danger"
        subtitle={t("backup.reset.help")}
        onPress={() => setStep("offerBackup")}
      />
      {step === "offerBackup" && (
        <BackupOfferSheet onContinue={() => setStep("confirm")} onClose={closeSheet} />
      )}
      {step === "confirm" && (
        <ConfirmSheet
          title={t("backup.reset.title")}
          message={t("backup.reset.message")}
          confirmLabel={t("backup.reset.confirm")}
          onConfirm={handleConfirm}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
