import { pickPhotos } from "@/src/actions/photoPicker";
import { attachThumbnail } from "@/src/actions/scan/attachThumbnail";
import { captureReceipt } from "@/src/actions/scan/captureReceipt";
import { cancelScan, retryScan } from "@/src/actions/scan/draftScan";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { attachThumbnail, cancelScan, captureReceipt, pickPhotos, retryScan };

export function useScanActions() {
  return useActions(ACTIONS);
}
