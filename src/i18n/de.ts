import { backup } from "./de/backup";
import { common } from "./de/common";
import { dashboard } from "./de/dashboard";
import { expenses } from "./de/expenses";
import { exporting } from "./de/exporting";
import { invoiceDocument } from "./de/invoiceDocument";
import { invoices } from "./de/invoices";
import { legal } from "./de/legal";
import { paywall } from "./de/paywall";
import { scan } from "./de/scan";
import { settings } from "./de/settings";

export const de = {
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
