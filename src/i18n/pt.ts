import { backup } from "./pt/backup";
import { common } from "./pt/common";
import { dashboard } from "./pt/dashboard";
import { expenses } from "./pt/expenses";
import { exporting } from "./pt/exporting";
import { invoiceDocument } from "./pt/invoiceDocument";
import { invoices } from "./pt/invoices";
import { legal } from "./pt/legal";
import { paywall } from "./pt/paywall";
import { scan } from "./pt/scan";
import { settings } from "./pt/settings";

export const pt = {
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
