import { Pressable } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { CONTROL_HEIGHT, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      <Text variant={isSelected ? "bodyStrong" : "body"} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" color="accent" />}
      {detail !== undefined && (
        <Text variant="smallStrong" color="textMuted">
          {detail}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  highlighted: { backgroundColor: colors.surfaceAccent },
  label: { flex: 1 },
}));
