import { View } from "react-native";

import { Spinner } from "@/components/base/Spinner";
import { Text } from "@/components/base/Text";
import { Notice } from "@/components/content/Notice";
import { DocumentPreview } from "@/components/documents/DocumentPreview";
import { useContentWidth } from "@/components/layout/useContentWidth";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { PAPER_SIZES } from "@/src/domain/invoices/paper";
import { useInvoicePdf } from "@/src/hooks/useInvoicePdf";
import { useText } from "@/src/hooks/useText";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** The sum of the margins that `DocumentPreview` leaves on two opposite sides. */
const FRAME_INSET = 2 * spacing.sm;

/** The first page of the invoice's PDF, in a frame of the paper's shape. */
export function InvoicePreview({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const { t } = useText();
  const { fileUri, hasFailed, retry } = useInvoicePdf(invoice);
  const paperSize = PAPER_SIZES[invoice.paper];
  const pageWidth = useContentWidth() - FRAME_INSET;
  const height = (pageWidth * paperSize.height) / paperSize.width + FRAME_INSET;

  if (fileUri) return <DocumentPreview fileUri={fileUri} height={height} />;
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t("invoices.detail.pdfFailed")}
        message={t("invoices.detail.pdfFailedHelp")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    );
  }
  return (
    <View style={[styles.placeholder, { height }]}>
      <Spinner />
      <Text variant="small" color="textMuted">
        {t("invoices.detail.creatingPdf")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
