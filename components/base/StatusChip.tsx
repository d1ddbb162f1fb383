import { StyleSheet, View } from "react-native";

import { COLORS_BY_TONE, type Tone } from "@/src/theme/colors";
import { radius, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatusChipProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size="status" color={foreground} />
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
