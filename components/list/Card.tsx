import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** A padded card for free-form content. Rows go in a `ListCard`. */
export function Card({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
