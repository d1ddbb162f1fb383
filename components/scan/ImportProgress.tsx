import { StyleSheet, View } from "react-native";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import type { ReceiptImportProgress } from "@/src/hooks/scan/useReceiptImport";
import { useScreenWakeLock } from "@/src/hooks/useScreenWakeLock";
import { useText } from "@/src/hooks/useText";

import { ScanProgress } from "./ScanProgress";

/** Replaces a capture screen while picked files become drafts. */
export function ImportProgress({ completedCount, totalCount }: ReceiptImportProgress) {
  const { t } = useText();
  useScreenWakeLock();
  return (
    <ScrollScreen header={<ScreenHeader leading="close" title={t("scan.capture.title")} />}>
      <View style={styles.centered}>
        <ScanProgress
          title={t("scan.capture.importing", { count: totalCount, position: completedCount + 1 })}
          fraction={totalCount > 1 ? completedCount / totalCount : undefined}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center" },
});
