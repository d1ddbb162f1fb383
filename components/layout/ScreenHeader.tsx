import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { useText } from "@/src/hooks/useText";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

interface ScreenHeaderProps {
  title: string;
  leading?: "back" | "close";
  /** One plain `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, leading = "back", action }: ScreenHeaderProps) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon={leading === "back" ? "chevron-back" : "close"}
        label={t(`common.${leading}`)}
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
});
