import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ICON_FONT_ASSETS } from "@/components/base/Icon";
import { DoubleTapGuard } from "@/components/layout/DoubleTapGuard";
import { Toasts } from "@/components/layout/Toasts";
import { useLaunch } from "@/src/hooks/useLaunch";
import { type Session, SessionContext } from "@/src/hooks/useSession";
import { LocalizerContext } from "@/src/hooks/useText";
import { createLocalizer } from "@/src/i18n/localizer";
import { FONT_ASSETS } from "@/src/theme/typography";

import { AppShell } from "./AppShell";
import { RecoveryScreen } from "./RecoveryScreen";

void SplashScreen.preventAutoHideAsync();

/** Opens the store with the `services` that an entry point hands in. */
export function App({ services }: Pick<Session, "services">) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const { launch, retryLaunch, startEmpty } = useLaunch(services);
  const isReady = launch.status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <DoubleTapGuard>
            {launch.status === "ready" ? (
              <SessionContext value={launch.session}>
                <AppShell />
              </SessionContext>
            ) : (
              <LocalizerContext
                value={createLocalizer(services.deviceLanguage, services.regionalFormat)}
              >
                <RecoveryScreen
                  failure={launch.failure}
                  onRetry={retryLaunch}
                  onStartEmpty={startEmpty}
                />
                <Toasts />
              </LocalizerContext>
            )}
          </DoubleTapGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
