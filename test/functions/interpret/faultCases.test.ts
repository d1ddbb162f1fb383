import { interpretText } from "./interpretText";

test.each([
  ["Lyon", "12 rue Mercière 69002 Lyon\n04/11/2026\nTotal  18,50", "2026-11-04"],
  ["Denver", "1550 Larimer St\nDenver, CO 80202\n04/11/2026\nTotal  18.50", "2026-04-11"],
  ["Köln", "Ehrenstraße 4, 50672 Köln\n23.11.26\nSumme  18,50", "2026-11-23"],
])("fault case 2: an address in %s settles the date order", (_city, text, expectedDate) => {
  const result = interpretText(text);
  expect(result.date).toBe(expectedDate);
  expect(result.uncertain).not.toContain("date");
});

test("fault case 2: an ambiguous date is flagged when nothing tells the country", () => {
  expect(interpretText("CORNER SHOP\n04/11/2026\nTotal  18.50").uncertain).toContain("date");
});

test("fault case 3: an undated receipt keeps its other fields", () => {
  const result = interpretText("KIOSK NORD\nSUMME 7,80 EUR");
  expect(result).toMatchObject({ vendor: "Kiosk Nord", total: 7.8, currency: "EUR", date: null });
  expect(result.uncertain).toContain("date");
});

const TIPPED_RECEIPT = `
  HARBOR GRILL
  Subtotal      48.00
  Tax            4.26
  Amount        52.26
  Tip           10.00
  Total         62.26`;
const TIPPED_AMOUNTS = { subtotal: 48, tax: 4.26, tip: 10, total: 62.26 };

test("fault case 4: the total includes a tip that was added after the amount", () => {
  const result = interpretText(TIPPED_RECEIPT);
  expect(result).toMatchObject(TIPPED_AMOUNTS);
  expect(result.uncertain).not.toContain("total");
});

test("fault case 4: a table of suggested tips changes nothing", () => {
  const result = interpretText(`${TIPPED_RECEIPT}
  Suggested gratuity
  18%  Tip 8.64   Total 60.90
  20%  Tip 9.60   Total 61.86
  25%  Tip 12.00  Total 64.26`);
  expect(result).toMatchObject(TIPPED_AMOUNTS);
  expect(result.uncertain).not.toContain("total");
});

test("fault case 5: neither the subtotal nor the cash is taken for the total", () => {
  const result = interpretText("SUBTOTAL 17.00\nTAX 1.36\nTOTAL 18.36\nCASH 50.00\nCHANGE 31.64");
  expect(result).toMatchObject({ subtotal: 17, tax: 1.36, total: 18.36 });
});
