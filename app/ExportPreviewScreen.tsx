import { Screen } from "@/components/layout/Screen";

export function ExportPreviewScreen() {
  return <Screen>{null}</Screen>;
}
