import { interpretText } from "./interpretText";

test.each([
  [
    "net, tax, gross",
    "Satz  Netto   MwSt  Brutto\n19%   10,00   1,90   11,90\n7%    20,00   1,40   21,40",
  ],
  [
    "gross, net, tax",
    "Satz  Brutto  Netto  MwSt\n19%    11,90  10,00  1,90\n7%     21,40  20,00  1,40",
  ],
  ["tax, net, gross without headings", "A 19,00  1,90  10,00  11,90\nB  7,00  1,40  20,00  21,40"],
  ["gross, tax in a sentence", "MwSt 19% aus 11,90 = 1,90\nMwSt 7% aus 21,40 = 1,40"],
])("adds the rates of a tax table in the order %s", (_order, table) => {
  const result = interpretText(`Summe EUR  33,30\n${table}`);
  expect(result).toMatchObject({ subtotal: 30, tax: 3.3, total: 33.3 });
  expect(result.uncertain).not.toContain("tax");
});

test.each([
  ["TPS and TVQ", "Sous-total  40,00\nTPS 5%  2,00\nTVQ 9,975%  3,99\nTotal  45,99 $", 5.99],
  ["two equal taxes", "Sub Total  400.00\nCGST 2.5%  10.00\nSGST 2.5%  10.00\nTotal  420.00", 20],
  ["state and city tax", "Subtotal  80.00\nState Tax  4.80\nCity Tax  1.20\nTotal  86.00", 6],
  ["rates without a net amount", "Total TTC  47,00\nTVA 10%  3,18\nTVA 20%  2,00", 5.18],
  ["taxes without a rate or a net amount", "Tax 1  1.10\nTax 2  0.45\nTotal  23.55", 1.55],
])("adds %s", (_kind, text, expectedTax) => {
  expect(interpretText(text).tax).toBe(expectedTax);
});

test("counts a tax that is printed twice once", () => {
  expect(interpretText("VAT  1.20\nTotal  25.20\nCard  25.20\nVAT included  1.20").tax).toBe(1.2);
});

test("does not add the total tax to its parts", () => {
  expect(interpretText("Total  64.00\nTax A  0.50\nTax B  2.25\nTotal Tax  2.75").tax).toBe(2.75);
});

test("gives the net amount where the printed subtotal includes tax", () => {
  const result = interpretText("Subtotal  $22.00\nTotal  $22.00\nTotal includes GST  $2.00");
  expect(result).toMatchObject({ subtotal: 20, tax: 2, total: 22 });
});

test("keeps a service charge in the net amount, so that the amounts add up", () => {
  const result = interpretText(
    "Subtotal  50.00\nService Charge 10%  5.00\nGST 9%  4.95\nTotal  59.95",
  );
  expect(result).toMatchObject({ subtotal: 55, tax: 4.95, tip: null, total: 59.95 });
});

test("finds a tax with an unreadable label between the subtotal and the total", () => {
  expect(interpretText("Subtotal  25.00\nIAY  2.06\nTotal  27.06").tax).toBe(2.06);
});

test("reads a zero tax as zero", () => {
  expect(interpretText("Subtotal  €90.00\nVAT (0%)  €0.00\nTotal  €90.00").tax).toBe(0);
});

test.each([
  ["a count of guests", "Tbl 4  Chk 118  Gst 2\nPasta  14.00\nTotal  14.00"],
  [
    "Brazil's estimate of taxes",
    "VALOR TOTAL R$  80,00\nTributos Totais Incidentes (Lei Federal 12.741/2012)  12,40",
  ],
  ["a rate without an amount", "Total  18,00\nIVA 10% incluido"],
  ["a discount in percent", "Coat  100.00\nDiscount 10%  100.00  10.00\nTotal  90.00"],
  ["a service charge", "Subtotal  40.00\nService 12.5%  5.00\nTotal  £45.00"],
  ["a call charge in the footer", "Total  24,00\nApoio ao cliente 0,12/min rede fixa + IVA"],
  ["shipping", "Subtotal  40.00\nShipping  4.95\nTotal  44.95"],
])("does not take %s for tax", (_trap, text) => {
  expect(interpretText(text).tax).toBeNull();
});

test("flags a tax that does not fit between the subtotal and a confirmed total", () => {
  const result = interpretText("Subtotal  30.00\nTax  2.90\nTotal  32.40\nVisa  32.40");
  expect(result.uncertain).toContain("tax");
  expect(result.uncertain).not.toContain("total");
});
