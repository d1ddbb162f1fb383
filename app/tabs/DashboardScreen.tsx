import { Screen } from "@/components/layout/Screen";

export function DashboardScreen() {
  return <Screen>{null}</Screen>;
}
