import { useFonts } from "expo-font";
import { ScrollView, View } from "react-native";

import { ICON_FONT_ASSETS } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Notice } from "@/components/content/Notice";
import type { Services } from "@/src/services/interfaces/services";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";
import { FONT_ASSETS } from "@/src/theme/typography";

import { OptionsCard } from "./OptionsCard";
import { PhoneFrame } from "./PhoneFrame";
import { SamplesCard } from "./SamplesCard";
import { simulateBackground } from "./simulatedBackground";
import { useAppFrame } from "./useAppFrame";

const MIN_WORKBENCH_WIDTH = 760;

/** The app itself runs in the workbench's frame, or alone in a narrow window. */
export function shouldShowWorkbench(): boolean {
  return window.self === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH;
}

export function DevWorkbench({ services }: { services: Services }) {
  const styles = useStyles();
  const [areFontsLoaded] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const { frameState, frameRef, restartAfterTask } = useAppFrame(services);

  function sendAppToBackground(durationMs: number) {
    const appDocument = frameRef.current?.contentDocument;
    if (appDocument) simulateBackground(appDocument, durationMs);
  }

  return (
    <View style={styles.page}>
      <PhoneFrame frameState={frameState} frameRef={frameRef} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        {areFontsLoaded && (
          <>
            <View style={styles.title}>
              <Text role="heading" variant="title">
                Plumslip
              </Text>
              <Text variant="overline" color="textMuted">
                Dev panel
              </Text>
            </View>
            {frameState.status === "running" && frameState.error !== undefined && (
              <Notice
                tone="danger"
                icon="alert-circle"
                title="The task failed"
                message={frameState.error}
              />
            )}
            <SamplesCard restartAfterTask={restartAfterTask} />
            <OptionsCard onBackground={sendAppToBackground} />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2 * spacing.xl,
    padding: spacing.md,
    backgroundColor: colors.surfaceAccent,
  },
  panel: { maxWidth: 520, maxHeight: "100%" },
  panelContent: { gap: spacing.sm },
  title: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
}));
