import { backup } from "./es/backup";
import { common } from "./es/common";
import { dashboard } from "./es/dashboard";
import { expenses } from "./es/expenses";
import { exporting } from "./es/exporting";
import { invoiceDocument } from "./es/invoiceDocument";
import { invoices } from "./es/invoices";
import { legal } from "./es/legal";
import { paywall } from "./es/paywall";
import { scan } from "./es/scan";
import { settings } from "./es/settings";

export const es = {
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
