import { interpretText } from "../interpretText";

const SALE = "\nSoap      4.00\nTotal     4.00";

describe("on a receipt", () => {
  test.each([
    ["a slogan", "Fresh for you every day!\nMarlow's\n18 Mill Road", "Marlow's"],
    [
      "a slogan without telltale words",
      "Good food, good mood\nJuniper Deli\n18 Mill Road",
      "Juniper Deli",
    ],
    ["a card acquirer", "Worldline\nKundenbeleg\nRadhaus Lindner\nAmselweg 4", "Radhaus Lindner"],
    ["an acquiring bank", "CREDIT MUTUEL\nChez Odile\n75011 Paris", "Chez Odile"],
    ["a title in spaced letters", "K-U-N-D-E-N-B-E-L-E-G\nRadhaus Ott\nAmselweg 4", "Radhaus Ott"],
    ["an airport", "Denver International Airport\nMarlow's\nConcourse B", "Marlow's"],
    ["the document's title", "FACTURA SIMPLIFICADA\nCasa Brígida\nCalle Olmo 4", "Casa Brígida"],
    [
      "a survey",
      "Tell us about your visit\nand win a gift card\nCode 7731-2\nORBITAL TOYS\n5 Elm St",
      "Orbital Toys",
    ],
    ["an order number", "Order 114\nTAKE OUT\nNoodle Loft\n(212) 555-0188", "Noodle Loft"],
    ["the date", "12/03/2026  14:02\nQuinta Velha\nRua Nova 12", "Quinta Velha"],
    [
      "a tax number",
      "R.U.T.: 76.543.210-3\nBOLETA ELECTRONICA N 4471\nS.I.I. - SANTIAGO CENTRO\nCOMERCIAL ALERCE SPA\nGiro: Ferreteria",
      "Comercial Alerce SpA",
    ],
    [
      "the address",
      "44 Harbour Street\nLeith EH6 6QU\nThe Salt Cellar\nTel 0131 555 0101",
      "The Salt Cellar",
    ],
  ])("skips %s that comes first", (_trap, header, expectedVendor) => {
    expect(interpretText(header + SALE).vendor).toBe(expectedVendor);
  });

  test.each([
    ["a greeting", "Welcome to Pinecone Market", "Pinecone Market"],
    ["a greeting on its own line", "Herzlich willkommen bei\nOptik Sauerland", "Optik Sauerland"],
    ["a greeting after it", "BRICO SUD vous remercie", "Brico Sud"],
    ["the date below it", "LE FOURNIL\nSam. 1er août 2026", "Le Fournil"],
    ["quotation marks", 'Gasthof "Drei Tannen"', "Gasthof Drei Tannen"],
    ["a copyright notice", "© 2026 Wavelet Inc. All rights reserved", "Wavelet Inc."],
    ["a legal notice", "Encre Vive SAS au capital de 5 000 €", "Encre Vive SAS"],
    ["a store number", "PINECONE MARKET #0412", "Pinecone Market"],
    ["decoration", "*** Chez Odile ***", "Chez Odile"],
    ["a phone number", "Taxi Brandt Tel. 030 555 0142", "Taxi Brandt"],
    ["an address after a comma", "The Plough, 3 Church Lane, Eynsham", "The Plough"],
    ["an address without a separator", "Le Petit Zinc 14 rue Oberkampf", "Le Petit Zinc"],
    ["a tax number after it", "HORNOS ALBA S.L. CIF B12345678", "Hornos Alba S.L."],
    [
      "a tax number before it",
      "CNPJ: 11.222.333/0001-81 PADARIA AURORA LTDA",
      "Padaria Aurora Ltda",
    ],
    ["a long branch name", "LIDL VILA NOVA DE GAIA\nRua Nova 12\nwww.lidl.pt", "Lidl"],
  ])("separates the name from %s", (_detail, header, expectedVendor) => {
    expect(interpretText(header + SALE).vendor).toBe(expectedVendor);
  });

  test.each([
    ["Trattoria\nDa Peppino", "Trattoria Da Peppino"],
    ["HOLLIS &\nDAUGHTERS", "Hollis & Daughters"],
    ["NORTHERN FASTENINGS\nLIMITED", "Northern Fastenings Limited"],
  ])("joins the wrapped name %j", (header, expectedVendor) => {
    expect(interpretText(`${header}\n18 Mill Road${SALE}`).vendor).toBe(expectedVendor);
  });

  test("prefers the full name to a logo that shows part of it", () => {
    const text = `LINDEN\nLinden Bakery\n18 Mill Road${SALE}`;
    expect(interpretText(text).vendor).toBe("Linden Bakery");
  });

  test("finds the name in the closing greeting when the logo was not read", () => {
    const text = `18 Mill Road${SALE}\nThank you for shopping at Bramble & Co!`;
    expect(interpretText(text).vendor).toBe("Bramble & Co");
  });

  test("finds a brand from the web address when the logo was not read", () => {
    const text = `2100 Elm Street\nAustin, TX 78701${SALE}\nwww.bestbuy.com/returns`;
    expect(interpretText(text).vendor).toBe("Best Buy");
  });

  test("finds a brand that only the small print mentions, repeatedly", () => {
    const text = `Riverside\n2100 Elm Street\nAustin, TX 78701${SALE}\nEarn more with your Walgreens app\nAsk any Walgreens pharmacist`;
    expect(interpretText(text).vendor).toBe("Walgreens");
  });

  test("does not take a brand among the items for the vendor", () => {
    const text = "Kiosk Yildiz\nAmselweg 4\nStarbucks     2,49\nSumme     2,49";
    expect(interpretText(text).vendor).toBe("Kiosk Yildiz");
  });

  test("does not take a label that is also a brand for the vendor", () => {
    const text = "Hofladen Ried\nSumme  10,70\nNetto\n10,00\nMwSt 7%  0,70";
    expect(interpretText(text).vendor).toBe("Hofladen Ried");
  });
});

describe("on an invoice", () => {
  test.each([
    [
      "under a label",
      "Bill to\nOkafor Design Ltd\n4 King Street\n\n\nLumen Hosting\n9 Dock Road",
      "Lumen Hosting",
    ],
    [
      "under a preposition",
      "To:\nOkafor Design Ltd\n4 King Street\n\n\nLumen Hosting\n9 Dock Road",
      "Lumen Hosting",
    ],
    [
      "in the left column",
      "Bill to              From\nOkafor Design Ltd    Mara Lindqvist\n4 King Street        9 Dock Road",
      "Mara Lindqvist",
    ],
    [
      "beside a label",
      "Cliente:      Estudio Roca S.L.\nCalle Olmo 4\n\n\nGráficas Duero S.L.\nCalle Pez 9",
      "Gráficas Duero S.L.",
    ],
    [
      "below the return address",
      "Tischlerei Vogt · Amselweg 4 · 50667 Köln\nOkafor Design GmbH\nRingstraße 9\n10115 Berlin",
      "Tischlerei Vogt",
    ],
    [
      "without a label, above a legal footer",
      `Studio Okafor\n4 rue Verte\n69001 Lyon\n\n\nFacture 88\nConseil  100,00\nTotal  100,00\n\n\nEncre Vive\nSARL au capital de 5 000 € - SIRET 123 456 789 00012\n9 rue Haute, 75011 Paris`,
      "Encre Vive SARL",
    ],
  ])("skips the customer %s", (_position, text, expectedVendor) => {
    expect(interpretText(text).vendor).toBe(expectedVendor);
  });

  test("reads the name beside a seller's label", () => {
    const text = `Okafor Design\nVerkäufer:      Mara Lindqvist${SALE}`;
    expect(interpretText(text).vendor).toBe("Mara Lindqvist");
  });

  test("skips the vendor's bank", () => {
    const text = `Mara Lindqvist\nAmselweg 4\nRechnung${SALE}\nBankverbindung\nNordbank AG\nIBAN DE02 1203 0000 0000 2020 51`;
    expect(interpretText(text).vendor).toBe("Mara Lindqvist");
  });

  test("finds the vendor in the footer of a long document", () => {
    const text = `Invoice\n${"Usage      1.00\n".repeat(90)}Quartzline Inc., 9 Dock Road, Austin, TX 78701`;
    expect(interpretText(text).vendor).toBe("Quartzline Inc.");
  });
});

describe("uncertainty", () => {
  test("a document without a name has no vendor", () => {
    const result = interpretText(`RECEIPT\n12/03/2026${SALE}`);
    expect(result.vendor).toBeNull();
    expect(result.uncertain).toContain("vendor");
  });

  test("a name above its address is not flagged", () => {
    expect(interpretText(`Marlow's\n18 Mill Road\nTel 555 0101${SALE}`).uncertain).not.toContain(
      "vendor",
    );
  });

  test("a choice between two companies is flagged", () => {
    const text = `Okafor Design Ltd      Lumen Works Ltd\n4 King Street          9 Dock Road${SALE}`;
    expect(interpretText(text).uncertain).toContain("vendor");
  });

  test("a first line that nothing else supports is flagged", () => {
    expect(interpretText(`Blue Zone${SALE}`).uncertain).toContain("vendor");
  });
});
