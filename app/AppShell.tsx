import { DefaultTheme } from "@react-navigation/native";

import { Toasts } from "@/components/layout/Toasts";
import { LockGate } from "@/components/lock/LockGate";
import { PdfThumbnailRenderer } from "@/components/scan/PdfThumbnailRenderer";
import { useUnsavedFormRoutes } from "@/src/hooks/forms/useUnsavedFormRoutes";
import { useScanQueueTriggers } from "@/src/hooks/scan/useScanQueueTriggers";
import { useEntitlementRefresh } from "@/src/hooks/subscription/useEntitlementRefresh";
import { useClockUpdates } from "@/src/hooks/useClock";
import { useLaunchTasks } from "@/src/hooks/useLaunchTasks";
import { useServices } from "@/src/hooks/useSession";
import { useStore } from "@/src/hooks/useStore";
import { LocalizerContext } from "@/src/hooks/useText";
import { createLocalizer } from "@/src/i18n/localizer";
import { useTheme } from "@/src/theme/theme";

import { LINKING_OPTIONS, Navigation } from "./navigation";

/** The app around an open store. */
export function AppShell() {
  const { regionalFormat } = useServices();
  const language = useStore((state) => state.settings.language);

  return (
    <LocalizerContext value={createLocalizer(language, regionalFormat)}>
      <LockGate>
        <AppNavigation />
        <Toasts />
        <BackgroundTasks />
      </LockGate>
    </LocalizerContext>
  );
}

/** Starts on the forms that had unsaved input when the app's process ended. */
function AppNavigation() {
  const { scheme, colors } = useTheme();
  const { restoredRoutes, handleRoutesChange } = useUnsavedFormRoutes();
  const initialState =
    restoredRoutes.length > 0 ? { routes: [{ name: "Tabs" }, ...restoredRoutes] } : undefined;
  const theme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <Navigation
      theme={theme}
      linking={LINKING_OPTIONS}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={(state) => state && handleRoutesChange(state.routes)}
    />
  );
}

function BackgroundTasks() {
  useClockUpdates();
  useEntitlementRefresh();
  useLaunchTasks();
  useScanQueueTriggers();
  return <PdfThumbnailRenderer />;
}
