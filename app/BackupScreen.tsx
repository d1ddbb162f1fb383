import { Screen } from "@/components/layout/Screen";

export function BackupScreen() {
  return <Screen>{null}</Screen>;
}
