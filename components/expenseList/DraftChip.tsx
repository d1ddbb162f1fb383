import { StatusChip } from "@/components/base/StatusChip";
import { useText } from "@/src/hooks/useText";

export function DraftChip() {
  const { t } = useText();
  return <StatusChip tone="neutral" icon="create-outline" label={t("common.draft")} />;
}
