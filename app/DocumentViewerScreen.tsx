import type { StaticScreenProps } from "@react-navigation/native";
import { View } from "react-native";

import { DocumentPlaceholder } from "@/components/documents/DocumentPlaceholder";
import { PdfView } from "@/components/documents/PdfView";
import { ZoomableImage } from "@/components/documents/ZoomableImage";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { fileUriSchema, isPdfFile } from "@/src/domain/fieldSchemas";
import { useText } from "@/src/hooks/useText";
import { createThemedStyles } from "@/src/theme/theme";

export function DocumentViewerScreen({ route }: StaticScreenProps<{ fileUri: string }>) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Screen>
      <ScreenHeader leading="close" title={t("common.document.title")} />
      <View style={styles.viewer}>
        <Document fileUri={route.params.fileUri} />
      </View>
    </Screen>
  );
}

function Document({ fileUri }: { fileUri: string }) {
  // A link can supply any path.
  if (!fileUriSchema.safeParse(fileUri).success) return <DocumentPlaceholder />;
  if (isPdfFile(fileUri)) return <PdfView key={fileUri} fileUri={fileUri} mode="document" />;
  return <ZoomableImage fileUri={fileUri} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
