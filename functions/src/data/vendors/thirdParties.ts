import type { PhraseList } from "../phraseList";

/** Card schemes, acquirers and point-of-sale systems, which print their names on receipts. */
export const PAYMENT_PROVIDERS: PhraseList = `
  adyen, american express, amex, bancontact, banorte, barclaycard, bbva, caixabank, cielo,
  comercia, concardis, discover, elavon, first data, getnet, girocard, global payments, ingenico,
  interac, izettle, lightspeed, maestro, mastercard, mercado pago, moneris, multibanco, mypos,
  nexi, orderbird, pagbank, pagseguro, payone, paypal, powered by, redeban, redsys, redunicre,
  santander, sibs, sumup, telecash, transbank, verifone, visa, worldline, worldpay, zettle`;

/** Domain labels of mail providers, social networks, review sites and tax authorities. */
export const SHARED_DOMAINS: PhraseList = `
  afip, agenciatributaria, aol, bluewin, bol, btinternet, facebook, fazenda, free, gmail, gmx,
  gob, googlemail, gouv, gov, hotmail, icloud, instagram, laposte, live, mail, msn, orange,
  outlook, protonmail, sapo, sefaz, sii, t-online, terra, tripadvisor, twitter, uol, wanadoo, web,
  yahoo, yelp`;
