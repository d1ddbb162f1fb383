import { Text } from "@/components/base/Text";
import { FREE_MONTHLY_LIMITS } from "@/src/domain/quota";
import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useRemainingQuota } from "@/src/hooks/subscription/useRemainingQuota";
import { useText } from "@/src/hooks/useText";

/** Shows nothing for Pro. `isCounted` means that the export on screen was already shared. */
export function RemainingExportsNote({ isCounted }: { isCounted?: boolean }) {
  const { t } = useText();
  const isPro = useIsPro();
  const remaining = useRemainingQuota("exports");
  if (isPro) return null;

  const lines = [t("exporting.exportsLeft", { remaining, limit: FREE_MONTHLY_LIMITS.exports })];
  if (isCounted) lines.push(t("exporting.preview.alreadyCounted"));
  return (
    <Text
      variant="small"
      color={remaining === 0 && !isCounted ? "warning" : "textMuted"}
      align="center"
    >
      {lines.join("\n")}
    </Text>
  );
}
