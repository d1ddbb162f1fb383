import { Pressable, View } from "react-native";

import { MIN_TOUCH_TARGET, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  label: string;
  /** A segment with an `icon` shows it in place of its label. */
  segments: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? "onPrimary" : "textSecondary";
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={({ pressed }) => [
              styles.segment,
              !segment.icon && styles.textSegment,
              isSelected && styles.selected,
              pressed && pressedStyle,
            ]}
          >
            {segment.icon ? (
              <Icon name={segment.icon} size="field" color={color} />
            ) : (
              <Text variant="smallStrong" color={color} align="center">
                {segment.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
  textSegment: { flex: 1, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.primary },
}));
