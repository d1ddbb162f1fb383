import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function InvoicesScreen(_props: StaticScreenProps<{ clientId?: string } | undefined>) {
  return <Screen>{null}</Screen>;
}
