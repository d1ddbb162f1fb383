import { parseDecimal } from "@/contract/decimal";
import { convertDayToUtcNoon, shiftDay } from "@/src/domain/dates";
import type { BusinessProfile, Seller } from "@/src/domain/invoices/businessProfile";
import { buyerSchema, type Client } from "@/src/domain/invoices/client";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { formatInvoiceNumber } from "@/src/domain/invoices/invoiceNumber";
import { calculateInvoiceTotals } from "@/src/domain/invoices/invoiceTotals";
import { calculateLineAmount, encodeUnitPrice, type LineItem } from "@/src/domain/lineItem";
import type { Language } from "@/src/domain/locale";

import { createRandom, type Random } from "./random";

const SEED = 4_000_004;
const PAYMENT_TERM_DAYS = 30;
const DAYS_BETWEEN_INVOICES = 9;
const MAX_HISTORY_DAYS = 5 * 365;
/** Every invoice older than this is paid, and so is every third newer one. */
const MAX_UNPAID_AGE_DAYS = 50;

// All businesses are invented. The IBAN has a valid checksum and no bank.
const SELLER: Seller = {
  name: "Fernleaf Design Studio",
  address: "Lindenhofer Weg 12\n10999 Berlin\nGermany",
  email: "hello@fernleaf.example",
  taxId: "DE123456789",
  logoUri: null,
  iban: "DE79000000001234567890",
  bic: "",
  paymentDetails: "",
  footer: "Fernleaf Design Studio · fernleaf.example",
};

const CLIENTS: [name: string, email: string, address: string, language: Language][] = [
  ["Northwind Studio", "accounts@northwind.example", "1 Old Quay\nDublin D02 X285", "en"],
  ["Harbour & Pine Books", "ap@harbourpine.example", "48 Tanner Row\nBristol BS1 4QA", "en"],
  ["Quillfeather Labs", "billing@quillfeather.example", "220 Alder St\nPortland, OR 97204", "en"],
  ["Kranich Rösterei GmbH", "rechnung@kranich.example", "Speicherweg 7\n20457 Hamburg", "de"],
  ["Atelier Mirabelle", "compta@mirabelle.example", "5 rue des Ormes\n69001 Lyon", "fr"],
  ["Cerámicas Almendro", "pagos@almendro.example", "Calle del Horno 9\n46003 Valencia", "es"],
  ["Maré Alta Edições", "contas@marealta.example", "Rua das Redes 31\n4050-290 Porto", "pt"],
];

const SERVICES: [description: string, unitPrice: string, maxQuantity: number][] = [
  ["Brand workshop", "680", 1],
  ["Interface design, per hour", "85", 24],
  ["Illustration", "240", 4],
  ["Copywriting, per word", "0.185", 2400],
  ["Packaging artwork", "420", 3],
  ["Website care, monthly", "190", 1],
];

interface SampleOptions {
  count: number;
  today: string;
  currency: string;
  createId: () => string;
}

/** Returns `count` invoices, oldest first, with their clients and the profile that issued them. */
export function createSampleInvoices(options: SampleOptions): {
  profile: BusinessProfile;
  clients: Client[];
  invoices: Invoice[];
} {
  const { count, today, currency, createId } = options;
  const random = createRandom(SEED);
  const lastUsedAt = convertDayToUtcNoon(shiftDay(today, -1)).toISOString();
  const clients = CLIENTS.map(([name, email, address, language]) => ({
    id: createId(),
    name,
    email,
    address,
    taxId: null,
    language,
    lastUsedAt,
  }));
  return {
    profile: { ...SELLER, defaultCurrency: currency, nextInvoiceNo: count + 1 },
    clients,
    invoices: Array.from({ length: count }, (_, index) =>
      createInvoice(index, random.pickItem(clients), random, options),
    ),
  };
}

function createInvoice(
  index: number,
  client: Client,
  random: Random,
  options: SampleOptions,
): Invoice {
  const { count, today, currency, createId } = options;
  const id = createId();
  const intervalDays = Math.min(DAYS_BETWEEN_INVOICES, MAX_HISTORY_DAYS / count);
  const ageDays = 1 + Math.floor((count - 1 - index) * intervalDays);
  const issueDate = shiftDay(today, -ageDays);
  const isPaid = ageDays > MAX_UNPAID_AGE_DAYS || (count - index) % 3 === 0;
  const paidDay = shiftDay(issueDate, random.pickInteger(Math.min(ageDays, PAYMENT_TERM_DAYS)));
  const lineItems = createLineItems(id, random, options);
  const taxRatePct = "19";
  const createdAt = convertDayToUtcNoon(issueDate).toISOString();
  return {
    id,
    number: formatInvoiceNumber(index + 1),
    clientId: client.id,
    seller: SELLER,
    buyer: buyerSchema.parse(client),
    language: client.language,
    regionalFormat: { localeTag: "en-IE", region: "IE", decimalSeparator: "." },
    paper: "a4",
    isProForma: false,
    issueDate,
    dueDate: shiftDay(issueDate, PAYMENT_TERM_DAYS),
    supplyDate: null,
    currency,
    lineItems,
    taxRatePct,
    ...calculateInvoiceTotals(lineItems, taxRatePct),
    notes: "",
    status: isPaid ? "paid" : "unpaid",
    paidAt: isPaid ? convertDayToUtcNoon(paidDay).toISOString() : null,
    pdfUri: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function createLineItems(
  invoiceId: string,
  random: Random,
  { currency, createId }: SampleOptions,
): LineItem[] {
  const start = random.pickInteger(SERVICES.length);
  const services = SERVICES.slice(start, start + 1 + random.pickInteger(4));
  return services.map(([description, unitPrice, maxQuantity], index) => {
    const quantity = String(1 + random.pickInteger(maxQuantity));
    const price = parseDecimal(unitPrice);
    return {
      id: createId(),
      parentId: invoiceId,
      parentType: "invoice",
      description,
      quantity,
      ...encodeUnitPrice(price, currency),
      amount: calculateLineAmount(parseDecimal(quantity), price, currency),
      sort: index,
    };
  });
}
