import { readLineItems } from "./readLineItems";

test("tells the position from the quantity", () => {
  const text = `
    Pos  Bezeichnung   Menge     Preis    Betrag
    1    Lektorat      2,5 Std.  60,00    150,00
    2    Satz          1         80,00     80,00
    Netto                                 230,00
    MwSt 19%                               43,70
    Gesamtbetrag                          273,70`;
  expect(readLineItems(text)).toEqual([
    ["Lektorat", 2.5, 60, 150],
    ["Satz", 1, 80, 80],
  ]);
});

test("reads a quantity column after the unit price", () => {
  const text = `
    Item        Rate    Qty    Amount
    Binder      4.00    3       12.00
    Total                       12.00`;
  expect(readLineItems(text)).toEqual([["Binder", 3, 4, 12]]);
});

test("ignores the amount due above the table", () => {
  const text = `
    Quartzline Inc.
    $45.00 USD due March 3, 2026
    Description      Qty   Unit price    Amount
    Team plan        3     $15.00        $45.00
    Mar 3 – Apr 3, 2026
    Subtotal                             $45.00
    Amount due                           $45.00`;
  expect(readLineItems(text)).toEqual([["Team plan", 3, 15, 45]]);
});

test("ignores the tax rate in an item's row", () => {
  const text = `
    Désignation   Qté   PU HT   TVA    Montant HT
    Affiche       4     5,00    TVA 20%     20,00
    Total HT                                20,00
    TVA 20%                                  4,00
    Total TTC                               24,00`;
  expect(readLineItems(text)).toEqual([["Affiche", 4, 5, 20]]);
});

test("reads the amounts from an inner column when the last one is the tax", () => {
  const text = `
    Descrição   Qtd   Preço   Valor       IVA
    Cadeira     2     50,00   100,00    23,00
    Mesa        1     80,00    80,00    18,40
    Total IVA                           41,40
    Total a pagar                      221,40`;
  expect(readLineItems(text)).toEqual([
    ["Cadeira", 2, 50, 100],
    ["Mesa", 1, 80, 80],
  ]);
});

test("skips product and unit codes before the description", () => {
  const text = `
    Cantidad  Unidad  Clave     Descripción    Precio    Importe
    2         H87     44121600  Engrapadora    50.00      100.00
    Subtotal                                              100.00
    IVA 16%                                                16.00
    Total                                                 116.00`;
  expect(readLineItems(text)).toEqual([["Engrapadora", 2, 50, 100]]);
});

test("skips an alphanumeric article number", () => {
  const text = `
    SKU        Description    Qty    Amount
    KB-20X     Keyboard       1       49.00
    Total                             49.00`;
  expect(readLineItems(text)).toEqual([["Keyboard", 1, 49, 49]]);
});

test("joins a wrapped description", () => {
  const text = `
    Description                Qty    Amount
    Translation of the annual  1      400.00
    report
    Proofreading               1       90.00
    Total                             490.00`;
  expect(readLineItems(text)).toEqual([
    ["Translation of the annual report", 1, 400, 400],
    ["Proofreading", 1, 90, 90],
  ]);
});

test("reads a description of several rows above its price", () => {
  const text = `
    Description               Amount
    Brand workshop for the spring
    campaign, held on site
                              900.00
    Total                     900.00`;
  expect(readLineItems(text)).toEqual([
    ["Brand workshop for the spring campaign, held on site", 1, 900, 900],
  ]);
});

test("continues after repeated headings and a carried-over sum", () => {
  const text = `
    Bezeichnung               Betrag
    Lektorat                  150,00
    Satz                       80,00
    Übertrag                  230,00
    Seite 2
    Bezeichnung               Betrag
    Übertrag                  230,00
    Druck                      70,00
    Gesamtbetrag              300,00`;
  expect(readLineItems(text)).toEqual([
    ["Lektorat", 1, 150, 150],
    ["Satz", 1, 80, 80],
    ["Druck", 1, 70, 70],
  ]);
});

test("joins sections that have their own subtotals", () => {
  const text = `
    Standing charge            12.00
    Electricity used           48.00
    Subtotal                   60.00
    Gas used                   30.00
    Subtotal                   30.00
    Amount due                 90.00`;
  expect(readLineItems(text)).toEqual([
    ["Standing charge", 1, 12, 12],
    ["Electricity used", 1, 48, 48],
    ["Gas used", 1, 30, 30],
  ]);
});

test("reads the nights of a hotel folio between their taxes", () => {
  const text = `
    Date       Description    Charges
    03/14/26   Guest Room      150.00
    03/14/26   State Tax         9.00
    03/15/26   Guest Room      170.00
    03/15/26   State Tax        10.20
    03/16/26   Visa           -339.20
    Total                      339.20`;
  expect(readLineItems(text)).toEqual([
    ["Guest Room", 1, 150, 150],
    ["Guest Room", 1, 170, 170],
  ]);
});

test("omits the breakdown of a package price", () => {
  const text = `
    Bezeichnung               Betrag
    Arrangement               110,00
    Logis                      95,00
    Frühstück                  15,00
    Parken                     12,00
    Gesamtbetrag              122,00`;
  expect(readLineItems(text)).toEqual([
    ["Arrangement", 1, 110, 110],
    ["Parken", 1, 12, 12],
  ]);
});

test("keeps the sign of a credit note's items", () => {
  const text = `
    Credit note
    Item      Qty   Price     Amount
    Binder    3     4.00      -12.00
    Total                     -12.00`;
  expect(readLineItems(text)).toEqual([["Binder", 3, -4, -12]]);
});
