import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { countDraftsByProgress } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

/** Shows the scan progress of `drafts`, if there are at least two. */
export function BatchProgress({ drafts }: { drafts: DraftExpense[] }) {
  const { t } = useText();
  if (drafts.length < 2) return null;

  const counts = countDraftsByProgress(drafts);
  const summary = (["ready", "reading", "held", "unread"] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`scan.batch.${name}`, { count: counts[name] }))
    .join(" · ");

  return (
    <View style={styles.container}>
      <Text variant="small" color="textMuted" align="center">
        {summary}
      </Text>
      <ProgressBar
        height={4}
        fraction={counts.ready / drafts.length}
        label={t("scan.batch.progress")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingHorizontal: PAGE_GUTTER, paddingBottom: spacing.xs },
});
