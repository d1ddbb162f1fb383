import { backup } from "./fr/backup";
import { common } from "./fr/common";
import { dashboard } from "./fr/dashboard";
import { expenses } from "./fr/expenses";
import { exporting } from "./fr/exporting";
import { invoiceDocument } from "./fr/invoiceDocument";
import { invoices } from "./fr/invoices";
import { legal } from "./fr/legal";
import { paywall } from "./fr/paywall";
import { scan } from "./fr/scan";
import { settings } from "./fr/settings";

export const fr = {
  backup,
  common,
  dashboard,
  expenses,
  exporting,
  invoiceDocument,
  invoices,
  legal,
  paywall,
  scan,
  settings,
};
