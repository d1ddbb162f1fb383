import { createPage } from "./createEvidence";
import { interpretText } from "./interpretText";

test.each([
  ["a ZIP code", "Portland, OR 97209\nTotal  $14.00", "USD"],
  ["a Canadian postcode", "Guelph N1H 3A4\nTotal  $14.00", "CAD"],
  ["an Australian business number", "ABN 12 345 678 901\nTotal  $14.00", "AUD"],
  ["a Mexican tax number", "RFC: AAA010101AAA\nGracias por su compra\nTotal  $140.00", "MXN"],
  ["an Argentine tax number", "CUIT 30-11223344-5\nTotal  $ 1.400,00", "ARS"],
  ["a Brazilian tax number", "CNPJ 11.222.333/0001-81\nTotal  14,00", "BRL"],
  ["a British postcode", "Bath BA1 1LT\nTotal  14.00", "GBP"],
  ["a calling code", "Tel. +41 44 000 00 00\nVielen Dank\nTotal  14.00", "CHF"],
  ["a web address", "www.bageriet.dk\nRugbrød  140,00 kr\nTotal  140,00 kr", "DKK"],
  ["a city and a local sign", "Marrakech\nTotal TTC  85,00 DH\nMerci de votre visite", "MAD"],
  ["the language", "Vielen Dank für Ihren Einkauf\nSumme  14,00", "EUR"],
  ["a code that overrules the country", "Sydney NSW 2000\nTotal  USD 14.00", "USD"],
  [
    "a code beside dollar signs",
    "San Francisco, CA 94105\nPlan  $14.00\nTotal  $14.00\nAmount paid  $14.00 CAD",
    "CAD",
  ],
  [
    "signs that overrule the country",
    "San Francisco, CA 94105\nPlan  €14.00\nSubtotal  €14.00\nTotal  €14.00",
    "EUR",
  ],
])("takes the currency from %s", (_clue, text, expectedCurrency) => {
  const result = interpretText(text);
  expect(result.currency).toBe(expectedCurrency);
  expect(result.uncertain).not.toContain("currency");
});

test("reads $47.300 on a Colombian receipt as thousands of pesos", () => {
  const result = interpretText("NIT 900.000.000-1 Bogotá\nTOTAL  $47.300");
  expect(result).toMatchObject({ currency: "COP", total: 47300 });
});

test("lets no single sign outvote the country", () => {
  expect(interpretText("Denver, CO 80202\nSoda  €.50\nTotal  6.50").currency).toBe("USD");
});

test.each([
  ["ocr", "EUR"],
  ["textLayer", "USD"],
] as const)(
  "reads a dollar sign from %s on an Irish document as %s",
  (source, expectedCurrency) => {
    const pages = [createPage(["Dublin 2, Ireland", "VAT IE0000000A", "Total  $14.00"], source)];
    expect(interpretText("", { pages }).currency).toBe(expectedCurrency);
  },
);

test("reads a dollar sign as the currency of the device's region", () => {
  expect(interpretText("Total  $14.00", { region: "CA" }).currency).toBe("CAD");
});

test("uses a device region that has no conventions of its own", () => {
  expect(interpretText("Total  14.00", { region: "GH" }).currency).toBe("GHS");
});

test("gives no currency when nothing indicates one", () => {
  const result = interpretText("Total  14.00");
  expect(result.currency).toBeNull();
  expect(result.uncertain).toContain("currency");
});

test("ignores a conversion below a total that has no currency code", () => {
  const text =
    "RFC AAA010101AAA\nSubtotal  $300.00\nIVA  $48.00\nTotal  $348.00\nTotal USD  $20.47";
  expect(interpretText(text)).toMatchObject({ currency: "MXN", total: 348 });
});

test("flags a dollar sign where the addresses are in two dollar countries", () => {
  const text = "Austin, TX 78701\nBill to\nToronto, Ontario M5H 1A1\nCanada\nTotal  $29.00";
  expect(interpretText(text).uncertain).toContain("currency");
});
