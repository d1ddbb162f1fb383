import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { durationMs } from "@/src/theme/metrics";

/** Runs from 0 to 1 after mounting. With reduced motion, Reanimated skips to 1. */
export function useChartProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs.chart, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
