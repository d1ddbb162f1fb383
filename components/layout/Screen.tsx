import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { useDoubleTapGuard } from "./DoubleTapGuard";

/** The page background and a centred column below the status bar. It does not scroll. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useDoubleTapGuard();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
}));
