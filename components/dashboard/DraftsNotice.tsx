import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/content/Notice";
import { findDraftToOpen } from "@/src/domain/expenses/drafts";
import { useDrafts } from "@/src/hooks/expenses/useDrafts";
import { useText } from "@/src/hooks/useText";

/** Shows nothing when there are no drafts. */
export function DraftsNotice() {
  const { t } = useText();
  const navigation = useNavigation();
  const drafts = useDrafts();
  const nextDraft = findDraftToOpen(drafts);
  if (!nextDraft) return null;

  return (
    <Notice
      icon="create-outline"
      tone="warning"
      title={t("dashboard.drafts.title", { count: drafts.length })}
      message={t("dashboard.drafts.message")}
      onPress={() => navigation.navigate("Review", { expenseId: nextDraft.id })}
    />
  );
}
