import { ActivityIndicator, Pressable } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { CONTROL_HEIGHT, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  destructive: "danger",
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? "textMuted" : LABEL_COLORS[variant];
  const variantStyle = variant === "primary" ? styles.filled : styles.outlined;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isDisabled ? styles.disabled : variantStyle,
        pressed && pressedStyle,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        <>
          {icon && <Icon name={icon} color={labelColor} />}
          <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.primary, boxShadow: shadows.raised },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
