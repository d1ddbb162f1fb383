import { Image } from "expo-image";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { useText } from "@/src/hooks/useText";
import type { AdSlotProps } from "@/src/services/interfaces/adSlot";
import { pressedStyle, radius, spacing, TILE_SIZE } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const MARK_IMAGE = require("@/assets/images/mark.png") as number;

/** The app's own banner for Pro. It loads nothing and tracks nothing. */
export function HouseAd({ onUpgrade }: AdSlotProps) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Pressable
      role="button"
      onPress={() => onUpgrade()}
      style={({ pressed }) => [styles.banner, pressed && pressedStyle]}
    >
      <Image source={MARK_IMAGE} alt="" style={styles.mark} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong">{t("paywall.title")}</Text>
          <Text variant="overline" color="textMuted">
            {t("paywall.ad.label")}
          </Text>
        </View>
        <Text variant="small" color="textSecondary">
          {t("paywall.ad.message")}
        </Text>
      </View>
      <Icon name="chevron-forward" size="field" color="textMuted" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  mark: { width: TILE_SIZE, height: TILE_SIZE },
  body: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
  },
}));
