import { readLineItems } from "./readLineItems";

test("derives the unit price from a leading count", () => {
  const text = `
    2 Flat White                7.00
    1x Scone                    3.20
    Total                      10.20`;
  expect(readLineItems(text)).toEqual([
    ["Flat White", 2, 3.5, 7],
    ["Scone", 1, 3.2, 3.2],
  ]);
});

test("reads a quantity above its item", () => {
  const text = `
    3 x 1,20
    Brezel                      3,60
    Kaffee                      2,80
    Summe                       6,40`;
  expect(readLineItems(text)).toEqual([
    ["Brezel", 3, 1.2, 3.6],
    ["Kaffee", 1, 2.8, 2.8],
  ]);
});

test("reads a quantity below its item", () => {
  const text = `
    Brezel                      3,60
      3 Stk x 1,20
    Kaffee                      2,80
    Summe                       6,40`;
  expect(readLineItems(text)).toEqual([
    ["Brezel", 3, 1.2, 3.6],
    ["Kaffee", 1, 2.8, 2.8],
  ]);
});

test("reads a weight whose row holds the amount", () => {
  const text = `
    (A) PERA ROCHA
      0,750 kg x 2,00 EUR/kg    1,50
    (C) DETERGENTE              4,10
    TOTAL A PAGAR               5,60`;
  expect(readLineItems(text)).toEqual([
    ["PERA ROCHA", 0.75, 2, 1.5],
    ["DETERGENTE", 1, 4.1, 4.1],
  ]);
});

test("reads a volume and a unit price from separate rows", () => {
  const text = `
    Gazole                     72,00
    Volume 40,00 L
    Prix 1,800 €/L
    Total TTC                  72,00`;
  expect(readLineItems(text)).toEqual([["Gazole", 40, 1.8, 72]]);
});

test("pairs prices that skew moved up by a row", () => {
  const text = `
                                6.50
    Soup                        8.00
    Salad                       2.50
    Tea
    Total                      17.00`;
  expect(readLineItems(text)).toEqual([
    ["Soup", 1, 6.5, 6.5],
    ["Salad", 1, 8, 8],
    ["Tea", 1, 2.5, 2.5],
  ]);
});

test("pairs prices that skew moved down by a row", () => {
  const text = `
    Soup
    Salad                       6.50
    Tea                         8.00
                                2.50
    Total                      17.00`;
  expect(readLineItems(text)).toEqual([
    ["Soup", 1, 6.5, 6.5],
    ["Salad", 1, 8, 8],
    ["Tea", 1, 2.5, 2.5],
  ]);
});

test("does not take an unlabelled subtotal for skew", () => {
  const text = `
    Garden Room
    Soup                        6.50
    Salad                       8.00
                               14.50
    Total                      14.50`;
  expect(readLineItems(text)).toEqual([
    ["Soup", 1, 6.5, 6.5],
    ["Salad", 1, 8, 8],
  ]);
});

test("reads descriptions below their article numbers", () => {
  const text = `
    Norvane
    400123   2   1.50           3.00
    WOOD GLUE
    400987   1   6.00           6.00
    SANDPAPER
    Total                       9.00`;
  expect(readLineItems(text)).toEqual([
    ["WOOD GLUE", 2, 1.5, 3],
    ["SANDPAPER", 1, 6, 6],
  ]);
});

test("removes barcodes and tax classes from descriptions", () => {
  const text = `
    OAT MILK 007874235186 F    3.48 N
    041220576 DISH SOAP        2.97 X
    TOTAL                      6.45`;
  expect(readLineItems(text)).toEqual([
    ["OAT MILK", 1, 3.48, 3.48],
    ["DISH SOAP", 1, 2.97, 2.97],
  ]);
});

test("keeps sizes in descriptions", () => {
  const text = `
    0,33 Apfelschorle           3,50
    1/2 Hendl                   9,00
    Pils 0,50                   4,00
    Summe                      16,50`;
  expect(readLineItems(text)).toEqual([
    ["0,33 Apfelschorle", 1, 3.5, 3.5],
    ["1/2 Hendl", 1, 9, 9],
    ["Pils 0,50", 1, 4, 4],
  ]);
});

test("keeps items whose names contain a label's keyword", () => {
  const text = `
    Birthday card               3.00
    Colgate Total paste         4.00
    Tenderloin                  9.00
    Total                      16.00`;
  expect(readLineItems(text)).toEqual([
    ["Birthday card", 1, 3, 3],
    ["Colgate Total paste", 1, 4, 4],
    ["Tenderloin", 1, 9, 9],
  ]);
});

test("skips department headings", () => {
  const text = `
    DAIRY
    Butter                      3.00
    PRODUCE
    Leeks                       2.00
    Total                       5.00`;
  expect(readLineItems(text)).toEqual([
    ["Butter", 1, 3, 3],
    ["Leeks", 1, 2, 2],
  ]);
});

test("includes a discount that the sum needs", () => {
  const text = `
    Lamp                       30.00
    Coupon                     5.00-
    Bulb                        4.00
    Total                      29.00`;
  expect(readLineItems(text)).toEqual([
    ["Lamp", 1, 30, 30],
    ["Coupon", 1, -5, -5],
    ["Bulb", 1, 4, 4],
  ]);
});

test("omits a saving that the price already includes", () => {
  const text = `
    Lamp                       25.00
    Regular price              30.00
    You saved                   5.00
    Bulb                        4.00
    Total                      29.00`;
  expect(readLineItems(text)).toEqual([
    ["Lamp", 1, 25, 25],
    ["Bulb", 1, 4, 4],
  ]);
});

test("omits subtotals by department", () => {
  const text = `
    Pie                        12.00
    Stew                       14.00
    Ale                         5.00
    Kitchen                    26.00
    Drinks                      5.00
    Total                      31.00`;
  expect(readLineItems(text)).toEqual([
    ["Pie", 1, 12, 12],
    ["Stew", 1, 14, 14],
    ["Ale", 1, 5, 5],
  ]);
});

test("omits taxes, the tip and payments", () => {
  const text = `
    Ramen                      14.00
    Tax                         1.12
    Tip                         3.00
    Total                      18.12
    Visa                       18.12`;
  expect(readLineItems(text)).toEqual([["Ramen", 1, 14, 14]]);
});

test("reads prices without a fraction", () => {
  const text = `
    Mesa 12
    PRODUCTO      CANT         TOTAL
    Empanada      2            5.000
    Jugo          1            2.500
    Total                     $7.500`;
  expect(readLineItems(text)).toEqual([
    ["Empanada", 2, 2500, 5000],
    ["Jugo", 1, 2500, 2500],
  ]);
});

test("finds no items on a card slip", () => {
  const text = `
    Norvane
    VISA 4471
    Amount                     18.00
    Tip                         3.00
    Total                      21.00`;
  expect(readLineItems(text)).toEqual([]);
});

test("ignores a 1 in another row when the item has its own count", () => {
  const text = `
    Till  1
    Crisps         2            3.40
    Total                       3.40`;
  expect(readLineItems(text)).toEqual([["Crisps", 2, 1.7, 3.4]]);
});

test("finds no items where the only price stands below its label", () => {
  expect(readLineItems("Norvane\nLyon\nMONTANT\n8,40 EUR\nTicket client")).toEqual([]);
});
