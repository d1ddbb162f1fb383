import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Spinner } from "@/components/base/Spinner";
import { EmptyState } from "@/components/content/EmptyState";
import { ExportPreview } from "@/components/exporting/ExportPreview";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useExportActions } from "@/src/hooks/exporting/useExportActions";
import { type ExportParameters, useExportRequest } from "@/src/hooks/exporting/useExportRequest";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";
import { useText } from "@/src/hooks/useText";

export function ExportPreviewScreen({ route }: StaticScreenProps<ExportParameters | undefined>) {
  const { t } = useText();
  const navigation = useNavigation();
  const { prepareExport } = useExportActions();
  const parameters = route.params ?? {};
  const request = useExportRequest(parameters);
  const prepared = useAsyncValue(JSON.stringify(parameters), () => prepareExport(request));

  return (
    <Screen>
      <ScreenHeader title={t("exporting.preview.title")} />
      {prepared === undefined && (
        <View style={styles.loading}>
          <Spinner isOverlay />
        </View>
      )}
      {prepared === null && (
        <EmptyState
          icon="grid-outline"
          title={t("exporting.preview.unavailableTitle")}
          message={t("exporting.preview.unavailableMessage")}
        >
          <Button
            label={t("exporting.preview.chooseAgain")}
            onPress={() => navigation.dispatch(StackActions.popTo("Export"))}
          />
        </EmptyState>
      )}
      {prepared && <ExportPreview prepared={prepared} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
