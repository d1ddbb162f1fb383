import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";

import { FittedAmounts } from "./FittedAmounts";

interface HeroAmountProps {
  /** Formatted amounts, one per currency. */
  amounts: string[];
  overline?: string;
  caption?: string;
  children?: ReactNode;
}

export function HeroAmount({ amounts, overline, caption, children }: HeroAmountProps) {
  return (
    <View style={styles.hero}>
      {overline !== undefined && (
        <Text variant="overline" color="textMuted" align="center">
          {overline}
        </Text>
      )}
      <View>
        <FittedAmounts
          amounts={amounts}
          largestVariant={amounts.length > 1 ? "figure" : "display"}
          align="center"
        />
      </View>
      {caption !== undefined && (
        <Text variant="small" color="textMuted" align="center">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
});
