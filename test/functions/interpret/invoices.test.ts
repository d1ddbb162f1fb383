import { interpretText } from "./interpretText";

function expectFields(text: string, expected: object) {
  const result = interpretText(text);
  expect(result).toMatchObject(expected);
  expect(result.uncertain.filter((field) => field in expected)).toEqual([]);
}

test("reads a US hotel folio with nightly taxes and a zero balance", () => {
  const text = `
    Lakeside Inn, 40 Shore Dr, Madison, WI 53703
    Arrival    10/05/26
    Departure  10/08/26
    Date      Description        Charges   Credits
    10/05/26  Room Charge         150.00
    10/05/26  State Tax             8.25
    10/05/26  Occupancy Tax        15.00
    10/06/26  Room Charge         150.00
    10/06/26  State Tax             8.25
    10/06/26  Occupancy Tax        15.00
    10/07/26  Room Charge         150.00
    10/07/26  State Tax             8.25
    10/07/26  Occupancy Tax        15.00
    10/08/26  Visa                          519.75
    Balance                                   0.00`;
  expectFields(text, { date: "2026-10-08", currency: "USD", tax: 69.75, total: 519.75 });
});

test("leaves a city tax out of a German hotel's VAT", () => {
  const text = `
    Hotel am Dom GmbH, Domplatz 2, 50667 Köln
    Rechnung Nr. 4471 vom 09.06.2026
    Anreise: 07.06.2026    Abreise: 09.06.2026
    2 Übernachtung      107,00    214,00
    2 Frühstück          11,90     23,80
    2 City Tax            5,35     10,70
    Gesamtbetrag                  248,50
    Visa                         -248,50
    Offener Betrag                  0,00
    MwSt     Netto    Steuer    Brutto
    7%      200,00     14,00    214,00
    19%      20,00      3,80     23,80`;
  expectFields(text, { date: "2026-06-09", currency: "EUR", tax: 17.8, total: 248.5 });
});

test("reads a software receipt that repeats its tax in another currency", () => {
  const text = `
    Receipt
    Date paid        September 3, 2026
    Quillstack, Inc.                   Bill to
    San Francisco, CA 94107            10115 Berlin, Germany
    $23.80 paid on September 3, 2026
    Description               Qty   Unit price   Amount
    Team plan                   1       $20.00   $20.00
    Sep 3 - Oct 3, 2026
    Subtotal                                     $20.00
    Total excluding tax                          $20.00
    VAT - Germany (19% on $20.00)                 $3.80
                                                (€3.27)
    Total                                        $23.80
    Amount paid                                  $23.80`;
  expectFields(text, { date: "2026-09-03", currency: "USD", tax: 3.8, total: 23.8 });
});

test("reads a phone bill that carries over the previous one", () => {
  const text = `
    Northline Broadband Ltd, Leeds LS1 4AP
    Bill date: 2 Nov 2026
    Your last bill                       £61.20
    Payment received 16 Oct 2026        -£61.20
    Charges from 2 Nov 2026 to 1 Dec 2026
    Fibre line                           £35.00
    Calls                                 £4.50
    Total before VAT                     £39.50
    VAT at 20%                            £7.90
    Total due by 16 Nov 2026             £47.40`;
  expectFields(text, { date: "2026-11-02", currency: "GBP", tax: 7.9, total: 47.4 });
});

test("leaves the electricity duty out of a Spanish utility bill's VAT", () => {
  const text = `
    Luz del Sur S.A. CIF A00000000
    Periodo de facturación: 01/03/2026 a 31/03/2026
    Fecha de emisión: 04/04/2026
    Fecha de cargo: 11/04/2026
    Potencia                              14,20 €
    Energía                               45,80 €
    Impuesto sobre electricidad 5,11%      3,07 €
    Alquiler del contador                  0,83 €
    IVA 21% s/ 63,90 €                    13,42 €
    TOTAL IMPORTE FACTURA                 77,32 €`;
  expectFields(text, { date: "2026-04-04", currency: "EUR", tax: 13.42, total: 77.32 });
});

test("reads a Spanish invoice with income tax withheld", () => {
  const text = `
    Estudio Vela, 28004 Madrid
    Fecha: 05/02/2026
    Base imponible     1.000,00 €
    IVA 21%              210,00 €
    Retención IRPF 15%  -150,00 €
    Total factura      1.060,00 €`;
  expectFields(text, { date: "2026-02-05", tax: 210, total: 1060 });
});

test("reads a French invoice whose totals stand below their headings", () => {
  const text = `
    Papeterie Morel, 44000 Nantes
    Facture n° 2026-118 du 1er octobre 2026
    Échéance : 31/10/2026
    Désignation         Qté    PU HT    Montant HT
    Fauteuil de bureau    3   350,00      1 050,00
    Ramette A4           10     4,50         45,00
    Total HT     Total TVA    Total TTC    Net à payer
    1 095,00        219,00     1 314,00     1 314,00 €
    SARL au capital de 50 000,00 € - RCS Nantes`;
  expectFields(text, { date: "2026-10-01", subtotal: 1095, tax: 219, total: 1314 });
});

test("reads a Portuguese simplified invoice", () => {
  const text = `
    Pastelaria Aurora, Lda
    1100-148 Lisboa  NIF 599999993
    Fatura Simplificada FS 26/482   2026-12-04 09:12
    Qt  Artigo           IVA    Total
    2   Tosta mista      13%     7,00
    1   Sumo             23%     3,00
    Total                       10,00
    Multibanco                  10,00
    Taxa    Incid.    Valor    Total
    13,00     6,19     0,81     7,00
    23,00     2,44     0,56     3,00`;
  expectFields(text, { date: "2026-12-04", currency: "EUR", tax: 1.37, total: 10 });
});

test("reads an office supplier's invoice with VAT on each line and an early payment discount", () => {
  const text = `
    Bürowelt Kranz GmbH  USt-IdNr. DE000000000
    Lieferdatum      Rechnungsdatum     Kundennummer
    02.03.2026       05.03.2026         88123
    Artikel        Netto   Satz   MwSt   Brutto
    Toner          80,00   19%   15,20    95,20
    Ordner         15,00   19%    2,85    17,85
    Versand         5,00   19%    0,95     5,95
    Summe netto                          100,00
    zzgl. 19% MwSt                        19,00
    Rechnungsbetrag                      119,00 €
    Bei Zahlung bis 15.03.2026 2% Skonto, zu zahlen 116,62 €`;
  expectFields(text, { date: "2026-03-05", tax: 19, total: 119 });
});

test("reads an online order with shipping and a promotion", () => {
  const text = `
    Order Placed: July 9, 2026
    Seattle, WA 98109
    Shipped on July 11, 2026
    Item(s) Subtotal:                $64.98
    Shipping & Handling:              $5.99
    Free Shipping:                   -$5.99
    Total before tax:                $64.98
    Estimated tax to be collected:    $6.66
    Grand Total:                     $71.64`;
  expect(interpretText(text)).toMatchObject({ date: "2026-07-09", tax: 6.66, total: 71.64 });
});

test("reads an Italian till receipt", () => {
  const text = `
    BAR CENTRALE  P.IVA 00000000000
    DOCUMENTO COMMERCIALE
    Panino            10%    5,50
    TOTALE COMPLESSIVO       5,50
    di cui IVA               0,50
    Pagamento contante      10,00
    Resto                    4,50
    06-05-2026 13:02`;
  expectFields(text, { date: "2026-05-06", currency: "EUR", tax: 0.5, total: 5.5 });
});
