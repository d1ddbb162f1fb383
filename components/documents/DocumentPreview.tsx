import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";

import { IconTile } from "@/components/base/IconTile";
import { isPdfFile } from "@/src/domain/fieldSchemas";
import { useText } from "@/src/hooks/useText";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";

import { DocumentPlaceholder } from "./DocumentPlaceholder";
import { PdfView } from "./PdfView";
import { StoredImage } from "./StoredImage";

/** Shows a whole stored image, or a PDF's first page, and opens it full screen on a tap. */
export function DocumentPreview({ fileUri, height }: { fileUri: string; height: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <View style={[styles.frame, { height }]}>
      <View
        importantForAccessibility="no-hide-descendants"
        accessibilityElementsHidden
        style={styles.document}
      >
        {isPdfFile(fileUri) ? (
          <PdfView key={fileUri} fileUri={fileUri} mode="firstPage" />
        ) : (
          <StoredImage fileUri={fileUri} contentFit="contain" fallback={<DocumentPlaceholder />} />
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t("common.document.open")}
        onPress={() => navigation.navigate("DocumentViewer", { fileUri })}
        style={({ pressed }) => [StyleSheet.absoluteFill, styles.button, pressed && styles.pressed]}
      >
        <IconTile icon="expand-outline" background={colors.surfaceTranslucent} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted, overflow: "hidden" },
  document: { flex: 1, margin: spacing.sm },
  button: { alignItems: "flex-end", justifyContent: "flex-end", padding: spacing.sm },
  pressed: { backgroundColor: colors.featureTrack },
}));
