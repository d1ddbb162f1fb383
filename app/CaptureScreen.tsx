import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ListCard } from "@/components/list/ListCard";
import { MenuRow } from "@/components/list/MenuRow";
import { ImportProgress } from "@/components/scan/ImportProgress";
import { RemainingScansNotice } from "@/components/scan/RemainingScansNotice";
import { MAX_PDF_PAGES, MAX_UPLOAD_MEGABYTES } from "@/contract/extraction";
import { MAX_PHOTOS_PER_PICK, useReceiptImport } from "@/src/hooks/scan/useReceiptImport";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function CaptureScreen() {
  const { t } = useText();
  const navigation = useNavigation();
  const { startImport, activeSource, progress } = useReceiptImport();
  if (progress) return <ImportProgress {...progress} />;

  return (
    <ScrollScreen header={<ScreenHeader leading="close" title={t("scan.capture.title")} />}>
      <ListCard hasTiles>
        <MenuRow
          icon="camera-outline"
          title={t("scan.capture.camera")}
          subtitle={t("scan.capture.cameraHelp")}
          onPress={() => navigation.navigate("Camera")}
        />
        <MenuRow
          icon="images-outline"
          title={t("scan.capture.photos")}
          subtitle={t("scan.capture.photosHelp", { limit: MAX_PHOTOS_PER_PICK })}
          isBusy={activeSource === "photo"}
          onPress={() => startImport("photo")}
        />
        <MenuRow
          icon="document-outline"
          title={t("scan.capture.pdf")}
          subtitle={t("scan.capture.pdfHelp", {
            megabytes: MAX_UPLOAD_MEGABYTES,
            pages: MAX_PDF_PAGES,
          })}
          isBusy={activeSource === "pdf"}
          onPress={() => startImport("pdf")}
        />
      </ListCard>
      <ListCard>
        <MenuRow
          icon="create-outline"
          title={t("scan.enterManually")}
          subtitle={t("scan.capture.manualHelp")}
          onPress={() => navigation.dispatch(StackActions.replace("Review"))}
        />
      </ListCard>
      <RemainingScansNotice />
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size="field" color="textMuted" />
        <Text variant="small" color="textMuted" style={styles.privacyText}>
          {t("scan.capture.privacy")}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: "row", justifyContent: "center", gap: spacing.xs, padding: spacing.xs },
  privacyText: { flexShrink: 1 },
});
