import type { ReactNode } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";

import { Text } from "@/components/base/Text";
import type { ColorName } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

export interface ListRowProps extends Pick<
  AccessibilityProps,
  "role" | "aria-label" | "aria-checked"
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  titleColor?: ColorName;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Wraps the title and subtitle instead of truncating them. */
  isMultiline?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  titleColor,
  isHighlighted,
  isDisabled,
  isMultiline,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const numberOfLines = isMultiline ? undefined : 1;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isHighlighted) && styles.highlighted]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  highlighted: { backgroundColor: colors.surfaceAccent },
  body: { flex: 1, gap: 2 },
  trailing: { alignItems: "flex-end", gap: spacing.xxs },
}));
