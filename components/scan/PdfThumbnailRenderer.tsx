import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PdfView } from "@/components/documents/PdfView";
import type { PdfViewerResult } from "@/src/domain/pdfViewerProtocol";
import { useScanActions } from "@/src/hooks/scan/useScanActions";
import { useStore } from "@/src/hooks/useStore";

/** Renders missing PDF thumbnails one at a time. Only a view can draw a PDF, so this is a hidden one. */
export function PdfThumbnailRenderer() {
  const { attachThumbnail } = useScanActions();
  const expenses = useStore((state) => state.expenses);
  const [attemptedIds, setAttemptedIds] = useState<string[]>([]);

  const expense = [...expenses.values()].find(
    ({ id, sourceType, thumbUri }) =>
      sourceType === "pdf" && thumbUri === null && !attemptedIds.includes(id),
  );
  if (!expense?.fileUri) return null;

  function handleFinish(expenseId: string, result: PdfViewerResult) {
    setAttemptedIds([...attemptedIds, expenseId]);
    if (result.type === "thumbnail") {
      attachThumbnail(expenseId, result.jpegBase64).catch(console.error);
    }
  }

  return (
    <View
      importantForAccessibility="no-hide-descendants"
      accessibilityElementsHidden
      style={styles.hidden}
    >
      <PdfView
        key={expense.id}
        fileUri={expense.fileUri}
        mode="thumbnail"
        onFinish={(result) => handleFinish(expense.id, result)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
