import { useIsFocused, useNavigation } from "@react-navigation/native";
import { CameraView } from "expo-camera";
import { impactAsync } from "expo-haptics";
import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Chip } from "@/components/base/Chip";
import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/base/TextButton";
import { useDoubleTapGuard } from "@/components/layout/DoubleTapGuard";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useOpenReview } from "@/src/hooks/scan/useOpenReview";
import { useScanActions } from "@/src/hooks/scan/useScanActions";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useCooldown } from "@/src/hooks/useCooldown";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { CameraGuides } from "./CameraGuides";
import { ShutterButton } from "./ShutterButton";

const JPEG_QUALITY = 0.9;
/** The first frames after the camera reports ready can be dark or out of focus. */
const WARM_UP_MS = 600;

interface ReceiptCameraProps {
  onPickPhotos: () => void;
  onUnavailable: () => void;
}

export function ReceiptCamera({ onPickPhotos, onUnavailable }: ReceiptCameraProps) {
  const styles = useStyles();
  const { t } = useText();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { captureReceipt } = useScanActions();
  const openReview = useOpenReview();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const warmUp = useCooldown(WARM_UP_MS);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBatchMode, setIsBatchMode] = useState(false);
  const [drafts, setDrafts] = useState<DraftExpense[]>([]);
  useDoubleTapGuard();

  function handleCameraReady() {
    warmUp.start();
    setIsReady(true);
  }

  const photoTask = useAsyncTask(async () => {
    if (!cameraRef.current) return;
    void impactAsync();
    const { uri } = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
    const capturedDrafts = [...drafts, await captureReceipt(uri, "camera")];
    if (isBatchMode) setDrafts(capturedDrafts);
    else openReview(capturedDrafts);
  }, "scan.camera.failed");

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.bar}>
        <IconButton
          variant="onDark"
          icon="close"
          label={t("common.close")}
          onPress={navigation.goBack}
        />
        <Chip
          role="checkbox"
          label={t("scan.camera.batchMode")}
          isSelected={isBatchMode}
          onPress={() => setIsBatchMode(!isBatchMode)}
        />
      </View>

      <View style={styles.preview}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={handleCameraReady}
            onMountError={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <CameraGuides />
      </View>

      <View aria-live="polite" style={styles.status}>
        {drafts.length > 0 ? (
          <TextButton
            color="onFeature"
            icon="checkmark-circle"
            label={t("scan.camera.review", { count: drafts.length })}
            onPress={() => openReview(drafts)}
          />
        ) : (
          <Text variant="small" color="onFeatureMuted" align="center">
            {t("scan.camera.hint")}
          </Text>
        )}
      </View>

      <View style={[styles.bar, styles.controls]}>
        <IconButton
          variant="onDark"
          icon="images-outline"
          label={t("scan.capture.photos")}
          onPress={onPickPhotos}
        />
        <ShutterButton
          isReady={isReady && !warmUp.isActive}
          isBusy={photoTask.isRunning}
          onPress={photoTask.run}
        />
        <IconButton
          variant="onDark"
          icon={isTorchOn ? "flash" : "flash-outline"}
          label={t(isTorchOn ? "scan.camera.torchOff" : "scan.camera.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.xs,
  },
  preview: { flex: 1 },
  status: { minHeight: 52, justifyContent: "center", paddingHorizontal: PAGE_GUTTER },
  controls: { justifyContent: "space-around", paddingBottom: spacing.xl },
}));
