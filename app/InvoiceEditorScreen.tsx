import type { StaticScreenProps } from "@react-navigation/native";

import { NotFound } from "@/components/content/NotFound";
import { InvoiceEditor } from "@/components/invoiceEditor/InvoiceEditor";
import { useStore } from "@/src/hooks/useStore";

/** Edits `invoiceId` or duplicates `templateId`. With neither, it starts a new invoice. */
export function InvoiceEditorScreen({
  route,
}: StaticScreenProps<{ invoiceId?: string; templateId?: string } | undefined>) {
  const { invoiceId, templateId } = route.params ?? {};
  const sourceId = invoiceId ?? templateId;
  const source = useStore((state) =>
    sourceId === undefined ? undefined : state.invoices.get(sourceId),
  );

  if (sourceId === undefined) return <InvoiceEditor />;
  if (!source) return <NotFound />;
  if (invoiceId === undefined) {
    return <InvoiceEditor key={`duplicate ${sourceId}`} template={source} />;
  }
  return <InvoiceEditor key={sourceId} original={source} />;
}
