import { Pressable, View } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { MIN_TOUCH_TARGET, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const ICON_COLORS = {
  outlined: "text",
  plain: "text",
  filled: "onPrimary",
  onDark: "onFeature",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Shown only when above zero. Include it in `label` for screen readers. */
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, styles[variant], pressed && styles.pressed]}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? "action" : "tile"}
        color={isDisabled ? "border" : ICON_COLORS[variant]}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onPrimary">
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  filled: { backgroundColor: colors.primary, boxShadow: shadows.raised },
  onDark: { backgroundColor: colors.featureTrack },
  pressed: { ...pressedStyle, opacity: 0.7 },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
