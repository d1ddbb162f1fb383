import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** An amount that leaves the title less than this moves to a line of its own. */
const MIN_TITLE_WIDTH = 88;

interface AmountRowProps {
  leading: ReactNode;
  title: string;
  amount: string | null;
  /** The second line. Unlike a `ListRow`'s subtitle, it also has the width under the amount. */
  children: ReactNode;
  onPress?: () => void;
}

export function AmountRow({ leading, title, amount, children, onPress }: AmountRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <View style={[styles.line, styles.firstLine]}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {amount !== null && (
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          )}
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceAccent },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs },
  firstLine: { flexWrap: "wrap" },
  title: { flexBasis: MIN_TITLE_WIDTH, flexGrow: 1 },
}));
