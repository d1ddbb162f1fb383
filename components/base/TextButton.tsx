import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, pressedStyle, spacing } from "@/src/theme/metrics";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface TextAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends TextAction {
  icon?: IconName;
  color?: "link" | "danger" | "onFeature";
}

export function TextButton({ label, onPress, icon, color = "link" }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      {icon && <Icon name={icon} size="field" color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
