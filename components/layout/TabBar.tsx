import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { Platform, Pressable, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/base/Icon";
import { MAX_CONSTRAINED_FONT_SCALE, Text } from "@/components/base/Text";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";
import { useText } from "@/src/hooks/useText";
import { MAX_CONTENT_WIDTH, pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

const BLUR_INTENSITY = 70;

const TABS = [
  { name: "Dashboard", icon: "pie-chart" },
  { name: "Expenses", icon: "receipt" },
  { name: "Invoices", icon: "document-text" },
] as const satisfies { name: string; icon: IconName }[];

// iOS has no trait for "tab", so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { t } = useText();
  const isSelecting = useExpenseSelection(({ selectedIds }) => selectedIds !== null);
  const currentName = state.routes[state.index]?.name;

  // In select mode, the Expenses tab shows its own footer instead.
  if (isSelecting && currentName === "Expenses") return null;

  function selectTab(name: string) {
    const route = state.routes.find((candidate) => candidate.name === name);
    navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + spacing.xs }]}>
      <View style={styles.bar}>
        <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon }) => {
            const isSelected = name === currentName;
            const color = isSelected ? "accent" : "textSecondary";
            return (
              <Pressable
                key={name}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => selectTab(name)}
                style={({ pressed }) => [
                  styles.tab,
                  isSelected && styles.selected,
                  pressed && pressedStyle,
                ]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size="action" color={color} />
                <Text
                  variant="caption"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: "absolute",
    left: 18,
    right: 18,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    overflow: "hidden",
  },
  tabs: {
    minHeight: 62,
    flexDirection: "row",
    padding: 6,
    backgroundColor: colors.surfaceTranslucent,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
  selected: { backgroundColor: colors.surfaceAccent },
}));
