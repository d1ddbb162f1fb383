import { Notice } from "@/components/content/Notice";
import { MAX_PDF_PAGES, MAX_UPLOAD_MEGABYTES } from "@/contract/extraction";
import type { ScanStatus } from "@/src/domain/expenses/scanStatus";
import { useText } from "@/src/hooks/useText";

import { ScanProgress } from "./ScanProgress";

/** Shows the state of a draft's scan, with the reason for a failure. */
export function ScanStatusNotice({ scan }: { scan: ScanStatus }) {
  const { t } = useText();
  switch (scan.state) {
    case "waiting":
      if (scan.failure === null) {
        return (
          <ScanProgress
            title={t("scan.status.reading")}
            message={t("scan.status.readingMessage")}
          />
        );
      }
      return (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t("scan.status.draftSaved")}
          message={t(`scan.failures.${scan.failure}`)}
        />
      );
    case "held":
      return (
        <Notice
          icon="hourglass-outline"
          title={t("scan.status.draftSaved")}
          message={t("scan.status.heldMessage")}
        />
      );
    case "rejected": {
      const limits = { megabytes: MAX_UPLOAD_MEGABYTES, pages: MAX_PDF_PAGES };
      return (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t("scan.status.rejected")}
          message={`${t(`scan.failures.${scan.failure}`, limits)} ${t("scan.status.rejectedMessage")}`}
        />
      );
    }
    case "extracted":
    case "manual":
      return (
        <Notice
          icon="create-outline"
          title={t("scan.status.ready")}
          message={t("scan.status.readyMessage")}
        />
      );
  }
}
