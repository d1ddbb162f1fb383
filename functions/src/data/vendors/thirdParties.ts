import type { PhraseList } from "../phraseList";

/** Card schemes, acquiring banks and point-of-sale systems, which print their names on receipts. */
export const PAYMENT_PROVIDERS: PhraseList = `
  adyen, american express, amex, banamex, banco, bancontact, bankinter, banorte, banque,
  barclaycard, bbva, bnp paribas, caisse d'épargne, caixa geral, caixabank, cardnet, cielo,
  citibanamex, comercia, concardis, crédit agricole, crédit mutuel, discover, elavon, first data,
  getnet, girocard, global payments, ingenico, interac, izettle, lcl, lightspeed, maestro,
  mastercard, mercado pago, millennium bcp, moneris, multibanco, mypos, nexi, orderbird, pagbank,
  pagseguro, paymentech, payone, paypal, powered by, raiffeisenbank, redeban, redsys, redunicre,
  safrapay, santander, sibs, sicredi, société générale, sparkasse, sumup, telecash, transbank,
  verifone, visa, volksbank, worldline, worldpay, zettle`;

/** Domain labels of mail providers, social networks, review sites and tax authorities. */
export const SHARED_DOMAINS: PhraseList = `
  afip, agenciatributaria, aol, bluewin, bol, btinternet, facebook, fazenda, free, gmail, gmx,
  gob, googlemail, gouv, gov, hotmail, icloud, instagram, laposte, live, mail, msn, orange,
  outlook, protonmail, sapo, sefaz, sii, t-online, terra, tripadvisor, twitter, uol, wanadoo, web,
  yahoo, yelp`;
