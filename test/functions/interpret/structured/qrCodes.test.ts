import fc from "fast-check";

import { parseStructuredSources } from "@/functions/src/interpret/structured/parseStructuredSources";

import {
  CFDI_PAYLOAD,
  createAustrianPayload,
  createGermanPayload,
  createPortugalPayload,
  createSwissPayload,
  EPC_PAYLOAD,
  NFCE_OFFLINE_PAYLOAD,
  NFCE_ONLINE_PAYLOAD,
  NFCE_VERSION_1_PAYLOAD,
  TICKET_BAI_PAYLOAD,
  VERIFACTU_PAYLOAD,
} from "./qrPayloads";

function parsePayloads(...qrPayloads) {
  return parseStructuredSources({ qrPayloads, embeddedXml: [] });
}

function parsePayload(payload) {
  return parsePayloads(payload)[0];
}

describe("Portugal", () => {
  test("states the date, tax and total", () => {
    expect(parsePayloads(createPortugalPayload())).toEqual([
      {
        source: "portugalAt",
        country: "PT",
        currency: "EUR",
        date: "2026-03-07",
        subtotal: 13,
        tax: 2.99,
        total: 15.99,
      },
    ]);
  });

  test("a credit note is negative", () => {
    const facts = parsePayload(createPortugalPayload({ type: "NC" }));
    expect(facts).toMatchObject({ subtotal: -13, tax: -2.99, total: -15.99 });
  });
});

describe("Germany", () => {
  test("sums the bands and derives their tax", () => {
    expect(parsePayloads(createGermanPayload())).toEqual([
      {
        source: "germanyTse",
        country: "DE",
        currency: "EUR",
        date: "2026-05-12",
        subtotal: 27,
        tax: 4.15,
        isTaxDerived: true,
        total: 31.15,
      },
    ]);
  });

  test("converts UTC to the date in Berlin", () => {
    const facts = parsePayload(createGermanPayload({ time: "2026-06-30T22:10:00.000Z" }));
    expect(facts.date).toBe("2026-07-01");
  });

  test("uses the lower rates of the second half of 2020", () => {
    const bands = "11.60_10.50_0.00_0.00_0.00";
    const facts = parsePayload(createGermanPayload({ bands, time: "2020-09-01T10:00:00.000Z" }));
    expect(facts.tax).toBe(2.1);
  });

  test("a farming band leaves the tax unknown", () => {
    const facts = parsePayload(createGermanPayload({ bands: "1.19_0.00_4.00_0.00_0.00" }));
    expect([facts.total, facts.tax]).toEqual([5.19, undefined]);
  });

  test("subtotal and tax add up to the exact sum of the bands", () => {
    const cents = fc.integer({ min: -9_999_999, max: 9_999_999 });
    fc.assert(
      fc.property(cents, cents, (standard, reduced) => {
        const bands = [standard, reduced, 0, 0, 0].map((band) => (band / 100).toFixed(2)).join("_");
        const { subtotal, tax, total } = parsePayload(createGermanPayload({ bands }));
        expect(total).toBe((standard + reduced) / 100);
        expect(Math.round(subtotal * 100) + Math.round(tax * 100)).toBe(standard + reduced);
      }),
    );
  });
});

describe("Austria", () => {
  test("sums the bands and derives their tax", () => {
    expect(parsePayloads(createAustrianPayload())).toEqual([
      {
        source: "austriaRksv",
        country: "AT",
        currency: "EUR",
        date: "2026-02-17",
        subtotal: 18,
        tax: 2.6,
        isTaxDerived: true,
        total: 20.6,
      },
    ]);
  });

  test.each([
    ["a grouping point", "1.200,00_0,00_0,00_0,00_0,00", 1200, 200],
    ["half a cent of tax", "0,03_0,00_0,00_0,00_0,00", 0.03, 0.01],
    ["half a cent of refunded tax", "-0,03_0,00_0,00_0,00_0,00", -0.03, -0.01],
    ["the band that has two rates", "6,00_0,00_0,00_0,00_2,10", 8.1, undefined],
  ])("reads %s", (_name, bands, expectedTotal, expectedTax) => {
    const { total, tax } = parsePayload(createAustrianPayload({ bands }));
    expect([total, tax]).toEqual([expectedTotal, expectedTax]);
  });

  test("accepts a separator inside the till id", () => {
    expect(parsePayload(createAustrianPayload({ tillId: "SHOP_2" })).total).toBe(20.6);
  });
});

describe("Switzerland", () => {
  test("states the creditor and the amount", () => {
    expect(parsePayloads(createSwissPayload())).toEqual([
      {
        source: "swissQrBill",
        vendor: "Atelier Föhn GmbH",
        country: "CH",
        currency: "CHF",
        total: 540.5,
      },
    ]);
  });

  test.each([
    ["the date", "//S1/10/11/11/260914", { date: "2026-09-14" }],
    ["escaped slashes", "//S1/10/A\\/11\\/7/11/260914", { date: "2026-09-14" }],
    ["one tax rate", "//S1/32/8.1", { subtotal: 500, tax: 40.5, isTaxDerived: true }],
    ["net amounts by rate", "//S1/32/8.1:400;2.6:105.36", { subtotal: 505.36, tax: 35.14 }],
  ])("reads billing data with %s", (_name, billingData, expected) => {
    expect(parsePayload(createSwissPayload({ billingData }))).toMatchObject(expected);
  });

  test.each(["", "0.00"])("the amount %j gives no total", (amount) => {
    expect(parsePayload(createSwissPayload({ amount }))).not.toHaveProperty("total");
  });
});

const SPAIN = { country: "ES", currency: "EUR" };
const BRAZIL = { source: "brazilNfce", country: "BR", currency: "BRL" };
const MEXICO = { source: "mexicoCfdi", country: "MX" };

test.each([
  [
    "Verifactu",
    VERIFACTU_PAYLOAD,
    { source: "spainVerifactu", ...SPAIN, date: "2026-06-09", total: 42.5 },
  ],
  [
    "TicketBAI",
    TICKET_BAI_PAYLOAD,
    { source: "ticketBai", ...SPAIN, date: "2026-04-23", total: 7.9 },
  ],
  ["an online NFC-e", NFCE_ONLINE_PAYLOAD, { ...BRAZIL, month: "2026-08" }],
  ["an offline NFC-e", NFCE_OFFLINE_PAYLOAD, { ...BRAZIL, date: "2026-08-05", total: 63.2 }],
  ["NFC-e version 1", NFCE_VERSION_1_PAYLOAD, { ...BRAZIL, month: "2017-08", total: 12.75 }],
  ["CFDI 4.0", CFDI_PAYLOAD, { ...MEXICO, total: 580 }],
  ["CFDI 3.2", "?re=B&amp;B020202BBB&rr=X&tt=0000000099.500000&id=0", { ...MEXICO, total: 99.5 }],
  [
    "an EPC payment",
    EPC_PAYLOAD,
    { source: "epcPayment", vendor: "Druckerei Weiß", currency: "EUR", total: 89.25 },
  ],
])("reads %s", (_name, payload, expected) => {
  expect(parsePayloads(payload)).toEqual([expected]);
});

test.each([
  ["a Portuguese pro forma invoice", createPortugalPayload({ type: "PF" })],
  ["a cancelled Portuguese invoice", createPortugalPayload({ state: "A" })],
  ["an amount in exponent notation", createPortugalPayload({ total: "1e3" })],
  ["a German training receipt", createGermanPayload({ kind: "AVTraining" })],
  ["a missing band", createGermanPayload({ bands: "1.00_2.00" })],
  ["a sum over the amount limit", createGermanPayload({ bands: "99999999999_99999999999_0_0_0" })],
  ["an Austrian training receipt", createAustrianPayload({ counter: "VFJB" })],
  ["a survey link", "https://survey.example/?id=12&i=4&p=1"],
  ["an empty payload", ""],
])("%s gives no facts", (_name, payload) => {
  expect(parsePayloads(payload)).toEqual([]);
});

test("an impossible date is left out", () => {
  const facts = parsePayload(VERIFACTU_PAYLOAD.replace("09-06", "31-02"));
  expect([facts.date, facts.total]).toEqual([undefined, 42.5]);
});

test("a repeated code counts once", () => {
  expect(parsePayloads(EPC_PAYLOAD, EPC_PAYLOAD)).toHaveLength(1);
});

test("a corrupted payload never throws or gives an invalid value", () => {
  const payloads = fc.constantFrom(
    createPortugalPayload(),
    createGermanPayload(),
    createAustrianPayload(),
    createSwissPayload({ billingData: "//S1/11/260914/32/8.1:400;2.6:105.36" }),
    VERIFACTU_PAYLOAD,
    TICKET_BAI_PAYLOAD,
    NFCE_OFFLINE_PAYLOAD,
    CFDI_PAYLOAD,
    EPC_PAYLOAD,
  );
  fc.assert(
    fc.property(payloads, fc.nat(180), fc.nat(8), fc.string(), (payload, index, length, text) => {
      const corrupted = payload.slice(0, index) + text + payload.slice(index + length);
      for (const { date, subtotal = 0, tax = 0, total = 0 } of parsePayloads(corrupted)) {
        expect([subtotal, tax, total].every(Number.isFinite)).toBe(true);
        if (date) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      }
    }),
    { numRuns: 2000 },
  );
});
