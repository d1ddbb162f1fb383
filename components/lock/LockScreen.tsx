import { useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { IconTile } from "@/components/base/IconTile";
import { Text } from "@/components/base/Text";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

interface LockScreenProps {
  /** When false, the screen only covers the app for the app switcher. */
  isLocked: boolean;
  wasDenied: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, wasDenied, onUnlock }: LockScreenProps) {
  const { t } = useText();
  useExitOnHardwareBack();

  return (
    <ScrollScreen header={null}>
      <View style={styles.brand}>
        <IconTile icon="lock-closed-outline" shape="large" />
        <Text role="heading" variant="title">
          Plumslip
        </Text>
      </View>
      <View style={styles.body}>
        {isLocked && (
          <>
            <Text color="textMuted" align="center" style={styles.status}>
              {t("settings.lock.locked")}
            </Text>
            {wasDenied && (
              <Text aria-live="polite" variant="small" color="textMuted" align="center">
                {t("settings.lock.passcodeHint")}
              </Text>
            )}
            <Button icon="finger-print" label={t("settings.lock.unlock")} onPress={onUnlock} />
          </>
        )}
      </View>
    </ScrollScreen>
  );
}

/** Otherwise Android's back button would close the screens and sheets behind the lock. */
function useExitOnHardwareBack(): void {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  brand: { flex: 4, alignItems: "center", justifyContent: "flex-end", gap: spacing.lg },
  body: { flex: 5, gap: spacing.md },
  status: { flexGrow: 1 },
});
