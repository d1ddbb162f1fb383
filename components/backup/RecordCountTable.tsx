import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { ListCard } from "@/components/list/ListCard";
import { RECORD_COUNT_NAMES, type RecordCounts } from "@/src/domain/backup/userRecords";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

interface RecordCountTableProps {
  current: RecordCounts;
  /** Adds a second column, and a header row that names both. */
  incoming?: RecordCounts;
}

export function RecordCountTable({ current, incoming }: RecordCountTableProps) {
  const { t, formatNumber } = useText();
  const columns = incoming ? [current, incoming] : [current];
  return (
    <ListCard>
      {incoming && (
        <View style={styles.row}>
          {[t("backup.restore.current"), t("backup.restore.incoming")].map((title) => (
            <Text
              key={title}
              variant="caption"
              color="textMuted"
              align="right"
              style={styles.count}
            >
              {title}
            </Text>
          ))}
        </View>
      )}
      {RECORD_COUNT_NAMES.map((name) => (
        <View key={name} accessible style={styles.row}>
          <Text color="textSecondary" style={styles.label}>
            {t(`backup.counts.${name}`)}
          </Text>
          {columns.map((counts, index) => (
            <Text key={index} variant="bodyStrong" align="right" isTabular style={styles.count}>
              {formatNumber(counts[name])}
            </Text>
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  count: { width: "30%" },
});
