import { Screen } from "@/components/layout/Screen";

export function LegalScreen() {
  return <Screen>{null}</Screen>;
}
