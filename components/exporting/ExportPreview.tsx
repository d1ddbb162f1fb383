import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { Footer } from "@/components/layout/Footer";
import { ProgressSheet } from "@/components/sheet/ProgressSheet";
import type { PreparedExport } from "@/src/domain/exporting/preparedExport";
import { useShareExport } from "@/src/hooks/exporting/useShareExport";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { ExportFileCard } from "./ExportFileCard";
import { RemainingExportsNote } from "./RemainingExportsNote";
import { SheetTable } from "./SheetTable";

export function ExportPreview({ prepared }: { prepared: PreparedExport }) {
  const { t } = useText();
  const [selectedSheet, setSelectedSheet] = useState(prepared.sheets[0]);
  const { startShare, isSharing, isCounted, progress } = useShareExport(prepared);

  return (
    <>
      <View style={styles.content}>
        <ExportFileCard prepared={prepared} />
        <ChipGroup label={t("exporting.preview.sheets")} isScrolling>
          {prepared.sheets.map((sheet) => (
            <Chip
              key={sheet.name}
              label={sheet.name}
              isSelected={sheet === selectedSheet}
              onPress={() => setSelectedSheet(sheet)}
            />
          ))}
        </ChipGroup>
        {selectedSheet && <SheetTable key={selectedSheet.name} sheet={selectedSheet} />}
      </View>
      <Footer>
        <RemainingExportsNote isCounted={isCounted} />
        <Button
          icon="share-outline"
          label={t("exporting.preview.share")}
          isBusy={isSharing}
          onPress={startShare}
        />
      </Footer>
      {progress && <ProgressSheet title={t("exporting.pack.progress")} progress={progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: PAGE_GUTTER,
  },
});
