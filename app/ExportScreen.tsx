import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function ExportScreen(_props: StaticScreenProps<{ mode: "selection" } | undefined>) {
  return <Screen>{null}</Screen>;
}
