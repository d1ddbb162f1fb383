import { createPage } from "./createEvidence";
import { interpretText } from "./interpretText";

test.each([
  ["cash tendered", "Total  12.40\nTotal tendered  20.00\nChange  7.60", 12.4],
  ["total savings", "TOTAL  9.15\nVISA  9.15\nTOTAL SAVINGS  14.20", 9.15],
  [
    "the total row of a VAT table",
    "TOTAL  33,10\nIVA    BASE   CUOTA\n10%    19,09   1,91\n21%    10,00   2,10\nTOTAL  29,09   4,01",
    33.1,
  ],
  [
    "a suggested tip",
    "Consumo  40.000\nTotal  $40.000\nPropina sugerida 10%  4.000\nTotal con propina  $44.000",
    40000,
  ],
  [
    "a table of tips without a heading",
    "Subtotal  30.00\nTax  2.40\nTotal  32.40\n+18%: (Tip $5.40 Total $37.80)\n+20%: (Tip $6.00 Total $38.40)",
    32.4,
  ],
  [
    "tip columns",
    "Subtotal  30.00\nTax  2.40\nAmount Due  32.40\n       Tip    Total\n18%   5.40    37.80\n20%   6.00    38.40",
    32.4,
  ],
  ["a zero balance after payment", "Total  240.00\nPayment  -240.00\nBalance due  0.00", 240],
  ["a second currency", "8001 Zürich\nTotal CHF  36.50\nTotal EUR  39.25\nMwSt 8.1%  2.73", 36.5],
  ["the balance of a gift card", "Total  6.45\nGift Card  6.45\nNew Balance  43.55", 6.45],
  ["the share per person", "Total TTC  84,00\nTotal par personne  21,00", 84],
  ["a count of items", "Total Qty  12.00\nTotal  8.40", 8.4],
  ["the sum before cash rounding", "Total  14.48\nRounding  0.02\nTotal  14.50", 14.5],
  ["the sum before a voucher", "Lamp  30.00\nTotal  30.00\nVoucher  -25.00\nTotal  5.00", 5],
  ["the total of one section", "Total Food  31.00\nTotal Drinks  12.00\nTotal  43.00", 43],
  ["one of two payments", "Summe  58,00\nBar  20,00\nRestbetrag  38,00\nEC-Karte  38,00", 58],
  [
    "the rest after a deposit",
    "Subtotal  500.00\nVAT 20%  100.00\nTotal  600.00\nDeposit paid  200.00\nBalance due  400.00",
    600,
  ],
  [
    "cash back",
    "TOTAL  23.10\nDEBIT TEND  43.10\nCASH BACK  20.00\nTOTAL PURCHASE  43.10\nCHANGE DUE  20.00",
    23.1,
  ],
  [
    "the gross amount at one rate",
    "Total  9.60\nRate   Net    VAT   Gross\n20%    3.00   0.60   3.60\n0%     6.00   0.00   6.00",
    9.6,
  ],
  ["a quantity on the same row", "Total  3.00  45.00\nCard  45.00", 45],
  ["a prize", "Tell us how we did and get $1,000.00\nSoap  4.00\nTOTAL  4.00", 4],
])("the total is not confused with %s", (_trap, text, expectedTotal) => {
  const result = interpretText(text);
  expect(result.total).toBe(expectedTotal);
  expect(result.uncertain).not.toContain("total");
});

test("finds a total without a label from the payment and the change", () => {
  expect(interpretText("Brot  3,20\nMilch  1,40\n4,60\nBar  10,00\nRückgeld  5,40").total).toBe(
    4.6,
  );
});

test("finds a total without a label from the sum of the items", () => {
  expect(interpretText("Soup     6.50\nSalad    8.00\nTea      2.50\n        17.00").total).toBe(
    17,
  );
});

test("finds a total below its label", () => {
  expect(interpretText("Insured up to 500.00\nAmount due\n$74.00").total).toBe(74);
});

test("finds a total below its caption among other columns", () => {
  const text = "Billed to      Amount due\nAcme Corp      $120.00\nInsured up to  $500.00";
  expect(interpretText(text).total).toBe(120);
});

test("reads a label apart from the text in another column", () => {
  const text = "Beratung  140,00\nZahlbar mit Skonto          Gesamt  119,00";
  expect(interpretText(text).total).toBe(119);
});

test("reads a grouped total without a fraction among prices with one", () => {
  expect(interpretText("Design  12.50  120.00\nTotal  1,500").total).toBe(1500);
});

test.each(["T0TAL", "TOTAI", "TOIAL", "T O T A L", "TOTALDUE"])(
  "reads %s as a total's label",
  (label) => {
    expect(interpretText(`Kettle  40.00\nOffer  -15.00\n${label}  25.00`).total).toBe(25);
  },
);

test.each(["64-00", "64:00", "64 00", "6400"])(
  "reads %s as the total that the sum confirms",
  (total) => {
    expect(interpretText(`Subtotal  59.26\nTax  4.74\nTotal  ${total}`).total).toBe(64);
  },
);

test("reads a total without a fraction", () => {
  expect(interpretText("Taxi Roma\nTotale  € 35").total).toBe(35);
});

test("reads three decimals in a currency that has them", () => {
  expect(interpretText("Coffee  1.750\nTotal KWD  12.345")).toMatchObject({
    total: 12.345,
    currency: "KWD",
  });
});

test("computes and flags a total that is cut off", () => {
  const result = interpretText("Subtotal  20.00\nTax  1.65\nTotal");
  expect(result.total).toBe(21.65);
  expect(result.uncertain).toContain("total");
});

test("flags a total that a tip follows", () => {
  expect(interpretText("Subtotal  20.00\nTax  1.65\nTotal  21.65\nTip  4.00").uncertain).toContain(
    "total",
  );
});

describe("refunds", () => {
  test("negates every amount of a receipt with a negative total", () => {
    const result = interpretText("Retoure Kabel  -35,70\nSumme  -35,70\nMwSt 19%  -5,70");
    expect(result).toMatchObject({ subtotal: -30, tax: -5.7, total: -35.7 });
  });

  test("reads a minus sign after the amount", () => {
    expect(interpretText("SUBTOTAL  20.00-\nTAX  1.60-\nTOTAL  21.60-").total).toBe(-21.6);
  });

  test("negates and flags a credit note that prints positive amounts", () => {
    const result = interpretText(
      "Nota de Crédito NC 26/14\nIncidência  50,00\nIVA 23%  11,50\nTotal  61,50",
    );
    expect(result).toMatchObject({ tax: -11.5, total: -61.5 });
    expect(result.uncertain).toContain("total");
  });

  test("ignores a returns policy that mentions a credit note", () => {
    expect(interpretText("Total  7.90\nCredit note on returns").total).toBe(7.9);
  });

  test("ignores a payment that is printed as a negative amount", () => {
    expect(interpretText("Summe  6,40\nEC-Karte  -6,40").total).toBe(6.4);
  });
});

test.each([
  ["Total  7'50", 7.5],
  ["Total  £8·20", 8.2],
  ["Fahrpreis  24,- €", 24],
])("reads the price in %s", (text, expectedTotal) => {
  expect(interpretText(text).total).toBe(expectedTotal);
});

test.each([
  ["credits", "Charges  $41.37\nCredits  -$41.37\nTax  $0.00\nTotal  $0.00"],
  ["a discount", "Lizenz  49,00\nZwischensumme  49,00\nRabatt  -49,00\nGesamtbetrag  0,00"],
])("the total is zero after %s", (_cause, text) => {
  expect(interpretText(text).total).toBe(0);
});

test.each([
  [
    "the labeled total is zero",
    "Plan  20.00\nSubtotal  20.00\nStartup credit  -20.00\nTotal  0.00",
  ],
  ["the card payment is larger", "Subtotal  30.00\nTax  2.40\nTotal  32.40\nVisa  38.15"],
  ["the items do not add up to it", "Soup  8.00\nPie  11.50\nTea  3.00\nTotal  47.10"],
])("flags the total where %s", (_conflict, text) => {
  expect(interpretText(text).uncertain).toContain("total");
});

test("ignores the amount and the date in the terms on a receipt's back", () => {
  const front = [
    "Maple Hardware",
    "Austin, TX 78701",
    "03/14/2026 12:05",
    "Saw  20.00",
    "Tax  1.65",
    "Total  21.65",
  ];
  const back = ["Refunds over $250.00 are paid by check.", "Policy revised 01/15/2025"];
  const result = interpretText("", { pages: [createPage(front), createPage(back)] });
  expect(result).toMatchObject({ total: 21.65, date: "2026-03-14" });
});
