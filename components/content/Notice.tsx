import { Pressable, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/base/IconTile";
import { Text } from "@/components/base/Text";
import { type TextAction, TextButton } from "@/components/base/TextButton";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { COLORS_BY_TONE, type Tone } from "@/src/theme/colors";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole notice a button. Use either this or `action`. */
  onPress?: () => void;
  action?: TextAction;
}

export function Notice({ icon, title, message, tone = "info", onPress, action }: NoticeProps) {
  useAnnouncement(!onPress && (tone === "warning" || tone === "danger") ? title : undefined);
  const { colors } = useTheme();
  const { foreground, background } = COLORS_BY_TONE[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <IconTile icon={icon} foreground={colors[foreground]} background={colors.surface} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    >
      {content}
      <Icon name="chevron-forward" size="field" color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: 2 },
  action: { alignItems: "flex-start", marginLeft: -spacing.xxs, marginBottom: -spacing.sm },
});
