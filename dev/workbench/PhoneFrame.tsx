import type { Ref } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import type { FrameState } from "./useAppFrame";

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 32;
const BEZEL_WIDTH = 10;

interface PhoneFrameProps {
  frameState: FrameState;
  frameRef: Ref<HTMLIFrameElement>;
}

/** In a low window the screen gets shorter instead of being scaled, which would blur its text. */
export function PhoneFrame({ frameState, frameRef }: PhoneFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      <View style={[styles.sideButton, styles.volumeButton]} />
      <View style={[styles.sideButton, styles.powerButton]} />
      <View style={styles.screen}>
        {frameState.status === "running" ? (
          <iframe
            ref={frameRef}
            title="Plumslip"
            src={frameState.url}
            allow="camera"
            style={{ flex: 1, minHeight: 0, border: 0 }}
          />
        ) : (
          <View style={styles.progress}>
            <Text variant="bodyStrong" align="center">
              Preparing the app
            </Text>
            <ProgressBar label="Preparing the app" fraction={frameState.progress} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    height: "100%",
    maxHeight: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: colors.cameraBackground,
    boxShadow: `0 0 0 2px ${colors.border}, 0 24px 60px ${colors.scrim}`,
  },
  sideButton: {
    position: "absolute",
    width: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  volumeButton: { top: 130, left: -5, height: 100 },
  powerButton: { top: 170, right: -5, height: 70 },
  screen: {
    flex: 1,
    width: SCREEN_WIDTH,
    borderRadius: SCREEN_RADIUS,
    backgroundColor: colors.background,
    overflow: "hidden",
  },
  progress: { flex: 1, justifyContent: "center", gap: spacing.md, padding: 2 * spacing.xxl },
}));
