import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/base/Button";
import type { IconName } from "@/components/base/Icon";
import { EmptyState } from "@/components/content/EmptyState";
import { useText } from "@/src/hooks/useText";

interface ScanPromptProps {
  title: string;
  message: string;
  icon?: IconName;
}

/** An empty state whose button opens Capture. */
export function ScanPrompt({ title, message, icon = "receipt-outline" }: ScanPromptProps) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button
        icon="scan-outline"
        label={t("expenses.scan")}
        onPress={() => navigation.navigate("Capture")}
      />
    </EmptyState>
  );
}
