import { useState } from "react";

import type { Invoice } from "@/src/domain/invoices/invoice";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import { useInvoiceActions } from "./useInvoiceActions";

/** Prints the invoice's PDF whenever it has none: after a save, or if the file is lost. */
export function useInvoicePdf({ id, pdfUri, updatedAt }: Invoice) {
  const { ensureInvoicePdf } = useInvoiceActions();
  const [retryCount, setRetryCount] = useState(0);
  const [verifiedUri, setVerifiedUri] = useState<string>();
  const result = useAsyncValue(`${id} ${updatedAt} ${pdfUri} ${retryCount}`, () =>
    ensureInvoicePdf(id),
  );
  // Marking the invoice paid repeats the check, and must not hide the PDF meanwhile.
  if (result && result !== verifiedUri) setVerifiedUri(result);

  return {
    /** Undefined until the file is known to exist. */
    fileUri: verifiedUri === pdfUri ? verifiedUri : undefined,
    hasFailed: result === null,
    retryPrinting: () => setRetryCount(retryCount + 1),
  };
}
