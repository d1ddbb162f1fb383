import { Screen } from "@/components/layout/Screen";

export function BusinessProfileScreen() {
  return <Screen>{null}</Screen>;
}
