import { View } from "react-native";

import { Spinner } from "@/components/base/Spinner";
import { Text } from "@/components/base/Text";
import { Notice } from "@/components/content/Notice";
import { DocumentPreview } from "@/components/documents/DocumentPreview";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { useInvoicePdf } from "@/src/hooks/invoices/useInvoicePdf";
import { useText } from "@/src/hooks/useText";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** Leaves the actions below the preview in view on a typical phone. */
const PREVIEW_HEIGHT = 400;

/** The first page of the invoice's PDF. */
export function InvoicePreview({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const { t } = useText();
  const { fileUri, hasFailed, retryPrinting } = useInvoicePdf(invoice);

  if (fileUri) return <DocumentPreview fileUri={fileUri} height={PREVIEW_HEIGHT} />;
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t("invoices.detail.pdfFailed")}
        message={t("invoices.detail.pdfFailedHelp")}
        action={{ label: t("common.retry"), onPress: retryPrinting }}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <Spinner />
      <Text variant="small" color="textMuted">
        {t("invoices.detail.creatingPdf")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    height: PREVIEW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
