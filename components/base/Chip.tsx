import { Pressable, View } from "react-native";

import { MIN_TOUCH_TARGET, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** "radio" for one choice of several, "checkbox" for any number, "button" for an action. */
  role?: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected = false,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && pressedStyle]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark" size="status" color={color} />}
        <Text variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="status" color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 280,
    justifyContent: "center",
  },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
  label: { flexShrink: 1 },
}));
