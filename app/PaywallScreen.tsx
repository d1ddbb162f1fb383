import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function PaywallScreen(
  _props: StaticScreenProps<{ reason: "scans" | "exports" | "invoices" } | undefined>,
) {
  return <Screen>{null}</Screen>;
}
