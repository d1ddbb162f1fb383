import { IconTile } from "@/components/base/IconTile";
import { Text } from "@/components/base/Text";
import { ListCard } from "@/components/list/ListCard";
import { ListRow } from "@/components/list/ListRow";
import type { PreparedExport } from "@/src/domain/exporting/preparedExport";
import { useText } from "@/src/hooks/useText";
import type { Localizer } from "@/src/i18n/localizer";

const BYTES_PER_KILOBYTE = 1000;

/** The name that the recipient sees, over the workbook's size or the pack's contents. */
export function ExportFileCard({ prepared }: { prepared: PreparedExport }) {
  const localizer = useText();
  const isPack = prepared.format === "pack";
  return (
    <>
      <ListCard>
        <ListRow
          title={prepared.fileName}
          subtitle={describeContents(prepared, localizer)}
          isMultiline
          leading={<IconTile icon={isPack ? "folder-outline" : "grid-outline"} />}
        />
      </ListCard>
      {isPack && prepared.missingReceiptCount > 0 && (
        <Text variant="smallStrong" color="warning" align="center">
          {localizer.t("exporting.pack.missingTitle", { count: prepared.missingReceiptCount })}
        </Text>
      )}
    </>
  );
}

function describeContents(prepared: PreparedExport, { t, formatNumber }: Localizer): string {
  if (prepared.format === "workbook") {
    return t("exporting.preview.kilobytes", {
      size: formatNumber(Math.ceil(prepared.bytes.length / BYTES_PER_KILOBYTE)),
    });
  }
  return [
    t("exporting.receiptCount", { count: prepared.receipts.size }),
    t("invoices.count", { count: prepared.invoicePaths.size }),
  ].join(" · ");
}
