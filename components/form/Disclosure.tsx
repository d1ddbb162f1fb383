import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { CONTROL_HEIGHT, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface DisclosureProps {
  title: string;
  /** Shown while collapsed, so that the values inside stay visible. */
  summary?: string;
  /** Expands the section, and keeps it from collapsing. */
  hasError?: boolean;
  children: ReactNode;
}

/** Optional form fields, collapsed until their heading is pressed. */
export function Disclosure({ title, summary = "", hasError, children }: DisclosureProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          {!isExpanded && summary !== "" && (
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size="field"
          color="textSecondary"
        />
      </Pressable>
      {isExpanded && children}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { backgroundColor: colors.divider },
  labels: { flex: 1, gap: 2 },
}));
