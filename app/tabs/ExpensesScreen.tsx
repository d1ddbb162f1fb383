import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function ExpensesScreen(
  _props: StaticScreenProps<{ categoryId?: string; month?: string } | undefined>,
) {
  return <Screen>{null}</Screen>;
}
