import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/layout/Screen";

export function InvoiceEditorScreen(_props: StaticScreenProps<{ invoiceId?: string } | undefined>) {
  return <Screen>{null}</Screen>;
}
