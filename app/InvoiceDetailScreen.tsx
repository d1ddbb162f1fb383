import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function InvoiceDetailScreen(_props: StaticScreenProps<{ invoiceId: string }>) {
  return <Screen>{null}</Screen>;
}
