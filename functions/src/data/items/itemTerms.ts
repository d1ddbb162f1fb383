import type { PhraseList } from "../phraseList";

type PhrasesByLanguage = Record<"en" | "de" | "fr" | "es" | "pt", PhraseList>;

/** Headings of an item table's columns. */
export const COLUMN_HEADINGS: PhrasesByLanguage = {
  en: `description, descript, descr, desc, item, product, service, particulars, details, name, qty,
    quan, quantity, units, hours, price, rate, cost, amount, amt, charges, debit, total`,
  de: `bezeichnung, beschreibung, artikel, produkt, leistung, pos, menge, anzahl, anz, preis,
    einzelpreis, gesamtpreis, betrag, gesamt, summe`,
  fr: `désignation, libellé, article, produit, prestation, qté, quantité, prix, pu, montant`,
  es: `descripción, concepto, detalle, artículo, producto, cant, cantidad, uds, precio, pvp,
    importe`,
  pt: `descrição, designação, artigo, produto, código, qtd, qtde, quant, quantidade, preço, valor`,
};

/** Units that follow a quantity, or that a unit price refers to. Written without accents. */
export const QUANTITY_UNITS: PhrasesByLanguage = {
  en: `kg, l, lb, lbs, gal, gallon, gallons, litre, litres, ltr, kwh, km, ea, each, pc, pcs, unit,
    units, hr, hrs, hours, days, nights`,
  de: `st, stk, stck, stuck, liter, std, stunden, tage`,
  fr: `pce, piece, pieces, unite, unites, heures, jours`,
  es: `ud, uds, und, unid, pza, pz, lt, lts, litros, horas`,
  pt: `un, cx, pct, fr, dias`,
};
