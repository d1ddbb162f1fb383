import { createBackup, shareBackup } from "@/src/actions/backup/createBackup";
import { resetData } from "@/src/actions/backup/resetData";
import { restoreBackup } from "@/src/actions/backup/restoreBackup";
import { verifyBackup } from "@/src/actions/backup/verifyBackup";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { createBackup, resetData, restoreBackup, shareBackup, verifyBackup };

export function useBackupActions() {
  return useActions(ACTIONS);
}
