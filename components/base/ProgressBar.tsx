import { StyleSheet, View } from "react-native";

import { radius } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative. */
  label?: string;
  height?: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ fraction, label, height = 6, color, trackColor }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.surfaceMuted }]}
    >
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", borderRadius: radius.full, overflow: "hidden" },
  bar: { height: "100%", borderRadius: radius.full },
});
