import { prepareExport } from "@/src/actions/exporting/prepareExport";
import { shareExport } from "@/src/actions/exporting/shareExport";
import { writePackFile, writeWorkbookFile } from "@/src/actions/exporting/writeExportFile";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { prepareExport, shareExport, writePackFile, writeWorkbookFile };

export function useExportActions() {
  return useActions(ACTIONS);
}
