import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { IconButton } from "@/components/base/IconButton";
import { TextButton } from "@/components/base/TextButton";
import { DocumentPreview } from "@/components/documents/DocumentPreview";
import { DeleteExpenseSheet } from "@/components/expenses/DeleteExpenseSheet";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { BatchProgress } from "@/components/scan/BatchProgress";
import { ScanButtons } from "@/components/scan/ScanButtons";
import { ScanStatusNotice } from "@/components/scan/ScanStatusNotice";
import { isBeingScanned } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useText } from "@/src/hooks/useText";

const PREVIEW_HEIGHT = 360;

interface PendingScanProps {
  draft: DraftExpense;
  batch: DraftExpense[];
  /** Opens the next draft, if there is one. */
  onNext?: () => void;
}

/** What Review shows until its draft has been read or the user selects manual entry. */
export function PendingScan({ draft, batch, onNext }: PendingScanProps) {
  const { t } = useText();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  const header = (
    <>
      <ScreenHeader
        leading="close"
        title={t("scan.review.title")}
        action={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t("scan.review.discard")}
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <BatchProgress drafts={batch} />
    </>
  );
  const footer = (
    <>
      <ScanButtons draft={draft} />
      {onNext && !isBeingScanned(draft) && (
        <TextButton label={t("scan.review.skip")} onPress={onNext} />
      )}
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ScanStatusNotice scan={draft.scan} />
      {draft.fileUri && <DocumentPreview fileUri={draft.fileUri} height={PREVIEW_HEIGHT} />}
      {isDeleting && (
        <DeleteExpenseSheet
          expense={draft}
          onDeleted={onNext ?? navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScrollScreen>
  );
}
