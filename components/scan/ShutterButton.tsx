import { ActivityIndicator, Pressable, View } from "react-native";

import { useText } from "@/src/hooks/useText";
import { pressedStyle, radius } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const isDisabled = !isReady || isBusy;
  return (
    <Pressable
      role="button"
      aria-label={t("scan.camera.shutter")}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.shutterRing, pressed && pressedStyle]}
    >
      <View style={styles.shutter}>
        {isDisabled && <ActivityIndicator aria-hidden color={colors.cameraBackground} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shutterRing: {
    width: 72,
    height: 72,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.onFeature,
    borderRadius: radius.full,
  },
  shutter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.onFeature,
  },
}));
