import type { ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface FooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

export function Footer({ children, onHeightChange }: FooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: PAGE_GUTTER,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
