import type { VendorTerms } from "./vendorTerms";

export const de: VendorTerms = {
  introduction: `
    besuch bei, besuch im, einkauf bei, für rechnung der, im namen der, im namen von,
    kontoinhaber, rechnung von, verkauf durch, verkauft von, willkommen bei, willkommen im,
    willkommen in der`,
  sellerLabel: `
    absender, anbieter, händler, leistungserbringer, lieferant, rechnungsersteller,
    rechnungssteller, unternehmer, verkäufer`,
  customerLabel: `
    auftraggeber, empfänger, frau, gastname, herr, herrn, käufer, kunde, leistungsempfänger,
    lieferadresse, lieferanschrift, rechnungsadresse, rechnungsanschrift, rechnungsempfänger, z hd`,
  boilerplate: `
    artikel, barverkauf, bediener, bedienung, beleg, beschreibung, bewirtungsbeleg, bezeichnung,
    bon nr, datum, duplikat, einzelticket, erwachsene, fahrkarte, fahrschein, gültig, gutschrift,
    kartenzahlung, kasse, kassenbon, kassenzettel, kellner, kopie, kunden nr, kundenbeleg,
    kundennummer, lieferschein, menge, nummer, öffnungszeiten, parkschein, preis, quittung,
    rechnung, seite, tisch, uhrzeit, zwischenrechnung`,
  prose: `
    bitte, dank, danke, für, geehrte, herzlich, hier, ich, ihr, ihre, ihren, ist, sie, sind,
    unser, unsere, wiedersehen, willkommen, wir`,
  street: `
    allee, chaussee, damm, gasse, platz, postfach, ring, str, strabe, strasse, straße, ufer, weg`,
  venue: `
    einkaufszentrum, flughafen, hauptbahnhof`,
  contact: `
    fon, inh, inhaber, mwst nr, st nr, steuer nr, steuernummer, tel nr, telefax, telefon, uid,
    uid nr, ust id, ust id nr`,
  imprint: `
    amtsgericht, geschäftsführer, handelsregister, hrb, registergericht, sitz der gesellschaft,
    alle rechte vorbehalten`,
  descriptor: `
    betrieb, filiale, gruppe, handel, haus, laden, markt, vertrieb, zentrum`,
  particles: `
    am, an, der, für, im, und, von, zum, zur`,
  accentedWords: `
    bäcker, bäckerei, bräu, büro, café, döner, düsseldorf, gaststätte, getränke, glück, grün,
    hütte, köln, könig, küche, löwen, möbel, mühle, münchen, nürnberg, rösterei, stüberl, süd,
    zürich`,
};
