import { useCameraPermissions } from "expo-camera";
import { useState } from "react";

import { Button } from "@/components/base/Button";
import { EmptyState } from "@/components/content/EmptyState";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ImportProgress } from "@/components/scan/ImportProgress";
import { ReceiptCamera } from "@/components/scan/ReceiptCamera";
import { useReceiptImport } from "@/src/hooks/scan/useReceiptImport";
import { useOnAppState } from "@/src/hooks/useOnAppState";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

export function CameraScreen() {
  const { t } = useText();
  const { openSystemSettings } = useServices();
  const { startImport, progress } = useReceiptImport();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);
  const importPhotos = () => startImport("photo");

  // The user may come back from the system settings with the permission granted.
  useOnAppState("active", refreshPermission);

  if (progress) return <ImportProgress {...progress} />;
  if (permission?.granted && !isUnavailable) {
    return (
      <ReceiptCamera onPickPhotos={importPhotos} onUnavailable={() => setIsUnavailable(true)} />
    );
  }

  const failure = isUnavailable ? "unavailable" : "denied";
  return (
    <ScrollScreen header={<ScreenHeader leading="close" title={t("scan.capture.camera")} />}>
      {permission && (
        <EmptyState
          icon="camera-outline"
          title={t(`scan.camera.${failure}`)}
          message={t(`scan.camera.${failure}Message`)}
        >
          {failure === "denied" && (
            <Button label={t("scan.camera.openSettings")} onPress={openSystemSettings} />
          )}
          <Button
            variant="secondary"
            label={t("scan.camera.choosePhotos")}
            onPress={importPhotos}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
