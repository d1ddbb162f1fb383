import { Pressable, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { pressedStyle } from "@/src/theme/metrics";

import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { useFieldBoxStyle } from "./useFieldBoxStyle";

interface PickerFieldProps extends FieldFrameProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  isPlaceholder,
  icon = "chevron-down",
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const boxStyle = useFieldBoxStyle(frameProps);
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${text}`}
        accessibilityHint={frameProps.error ?? frameProps.warning ?? frameProps.hint}
        onPress={() => onPress()}
        style={({ pressed }) => [boxStyle, pressed && pressedStyle]}
      >
        <Text color={isPlaceholder ? "textMuted" : "text"} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} size="field" color="textMuted" />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
