import { useSafeAreaFrame } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, PAGE_GUTTER } from "@/src/theme/metrics";

/** Returns the width between the page gutters. */
export function useContentWidth(): number {
  return Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 2 * PAGE_GUTTER;
}
