import type { IconName } from "@/components/base/Icon";
import { StatusChip } from "@/components/base/StatusChip";
import type { InvoiceStatus } from "@/src/domain/invoices/invoiceStatus";
import { useText } from "@/src/hooks/useText";
import type { Tone } from "@/src/theme/colors";

const APPEARANCE_BY_STATUS: Record<InvoiceStatus, { tone: Tone; icon: IconName }> = {
  paid: { tone: "success", icon: "checkmark-circle" },
  unpaid: { tone: "warning", icon: "time-outline" },
  overdue: { tone: "danger", icon: "alert-circle" },
};

export function InvoiceStatusChip({ status }: { status: InvoiceStatus }) {
  const { t } = useText();
  return <StatusChip {...APPEARANCE_BY_STATUS[status]} label={t(`invoices.status.${status}`)} />;
}
