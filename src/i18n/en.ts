import { backup } from "./en/backup";
import { common } from "./en/common";
import { dashboard } from "./en/dashboard";
import { expenses } from "./en/expenses";
import { exporting } from "./en/exporting";
import { invoiceDocument } from "./en/invoiceDocument";
import { invoices } from "./en/invoices";
import { legal } from "./en/legal";
import { paywall } from "./en/paywall";
import { scan } from "./en/scan";
import { settings } from "./en/settings";

export const en = {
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
