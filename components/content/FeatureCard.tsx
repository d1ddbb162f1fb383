import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/base/Text";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** The dark card. Its children use the `onFeature` and `onFeatureMuted` colours. */
export function FeatureCard({ overline, children }: { overline: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.backCard} />
      <View style={styles.card}>
        <Text variant="overline" color="onFeatureMuted">
          {overline}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingTop: spacing.sm },
  backCard: {
    position: "absolute",
    top: 0,
    left: 10,
    right: 10,
    height: 2 * radius.sheet,
    borderRadius: radius.sheet,
    backgroundColor: colors.divider,
  },
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.feature,
  },
}));
