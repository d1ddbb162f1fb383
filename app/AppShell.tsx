import { DefaultTheme } from "@react-navigation/native";

import { Toasts } from "@/components/layout/Toasts";
import { LockGate } from "@/components/lock/LockGate";
import { PdfThumbnailRenderer } from "@/components/scan/PdfThumbnailRenderer";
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
  const { scheme, colors } = useTheme();
  const { regionalFormat } = useServices();
  const language = useStore((state) => state.settings.language);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <LocalizerContext value={createLocalizer(language, regionalFormat)}>
      <LockGate>
        <Navigation
          theme={navigationTheme}
          linking={LINKING_OPTIONS}
          documentTitle={{ enabled: false }}
        />
        <Toasts />
        <BackgroundTasks />
      </LockGate>
    </LocalizerContext>
  );
}

function BackgroundTasks() {
  useClockUpdates();
  useEntitlementRefresh();
  useLaunchTasks();
  useScanQueueTriggers();
  return <PdfThumbnailRenderer />;
}
