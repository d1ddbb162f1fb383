import { Screen } from "@/components/layout/Screen";

export function ClientsScreen() {
  return <Screen>{null}</Screen>;
}
