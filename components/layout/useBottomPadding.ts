import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/src/theme/metrics";

const TAB_BAR_CLEARANCE = 96;

/** Returns the padding that lets scrolling content end above the home bar and the tab bar. */
export function useBottomPadding(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInsideTabs ? TAB_BAR_CLEARANCE : spacing.xl);
}
