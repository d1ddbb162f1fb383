import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { CategoryShare } from "@/src/domain/spending/charts";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { getCategoryColors } from "@/src/theme/categoryColors";
import { useTheme } from "@/src/theme/theme";

import { useChartProgress } from "./useChartProgress";

const DIAMETER = 160;
const RING_WIDTH = 22;
const SLICE_GAP = 2;
const MIN_SLICE_LENGTH = 1;
const RING_RADIUS = (DIAMETER - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: "none",
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Hidden from screen readers, which get the category rows. `children` fill its centre. */
export function DonutChart({ shares, children }: { shares: CategoryShare[]; children: ReactNode }) {
  const { colors } = useTheme();
  const progress = useChartProgress();
  const slices = shares.filter(({ share }) => share > 0);
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          {slices.length === 0 && <Circle {...RING_PROPS} stroke={colors.surfaceMuted} />}
          {slices.map((slice) => (
            <DonutSlice key={slice.categoryId} slice={slice} gap={gap} progress={progress} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface DonutSliceProps {
  slice: CategoryShare;
  gap: number;
  progress: SharedValue<number>;
}

/** A circle whose stroke is a single dash as long as the slice. */
function DonutSlice({ slice, gap, progress }: DonutSliceProps) {
  const theme = useTheme();
  const category = useCategory(slice.categoryId);
  const start = slice.offset * CIRCUMFERENCE + gap / 2;
  const length = Math.max(MIN_SLICE_LENGTH, slice.share * CIRCUMFERENCE - gap);
  const animatedProps = useAnimatedProps(() => ({
    strokeDasharray: [length * progress.get(), CIRCUMFERENCE],
    strokeDashoffset: -start * progress.get(),
  }));

  return (
    <AnimatedCircle
      {...RING_PROPS}
      stroke={getCategoryColors(category, theme).foreground}
      animatedProps={animatedProps}
    />
  );
}

const styles = StyleSheet.create({
  chart: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    padding: RING_WIDTH,
  },
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
