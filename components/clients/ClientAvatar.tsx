import { View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { MAX_CONSTRAINED_FONT_SCALE, Text } from "@/components/base/Text";
import { getInitials } from "@/src/domain/invoices/clientList";
import { MIN_TOUCH_TARGET, radius } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** Decorative: the client's name is always beside it. */
export function ClientAvatar({ name, isSelected }: { name: string; isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isSelected && styles.selected]}>
      {isSelected ? (
        <Icon name="checkmark" color="onPrimary" />
      ) : (
        <Text variant="bodyStrong" color="link" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceAccent,
  },
  selected: { backgroundColor: colors.primary },
}));
