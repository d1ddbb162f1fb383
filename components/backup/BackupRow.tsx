import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/list/MenuRow";
import { useText } from "@/src/hooks/useText";

import { useLastBackupText } from "./useLastBackupText";

export function BackupRow() {
  const { t } = useText();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <MenuRow
      icon="archive-outline"
      title={t("backup.title")}
      subtitle={lastBackupText}
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
