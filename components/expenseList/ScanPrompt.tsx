import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/base/Button";
import { EmptyState } from "@/components/content/EmptyState";
import { useText } from "@/src/hooks/useText";

/** An empty state whose button opens Capture. */
export function ScanPrompt({ title, message }: { title: string; message: string }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <EmptyState icon="receipt-outline" title={title} message={message}>
      <Button
        icon="scan-outline"
        label={t("expenses.scan")}
        onPress={() => navigation.navigate("Capture")}
      />
    </EmptyState>
  );
}
