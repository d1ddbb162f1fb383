import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";

import { FieldMessage, type FieldMessageProps } from "./FieldMessage";

export interface FieldFrameProps extends FieldMessageProps {
  label: string;
}

/** The label above a control and the message below it. */
export function FieldFrame({
  label,
  children,
  ...messages
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="smallStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
