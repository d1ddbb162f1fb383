import type { BuiltInCategory } from "@/contract/extraction";

import type { CountryCode } from "./countries";

export interface Merchant {
  name: string;
  country: CountryCode;
  address: string;
  categoryId: BuiltInCategory;
  taxRatePct: number;
  /** In minor units. Every purchase includes the first product. */
  priceByProduct: Record<string, number>;
}

/** All of these businesses are invented. */
export const MERCHANTS = {
  coffeeShop: {
    name: "Juniper Coffee",
    country: "US",
    address: "418 Larkspur Street, Denver, CO 80205",
    categoryId: "Meals",
    taxRatePct: 8,
    priceByProduct: {
      "Flat white": 525,
      "Almond croissant": 475,
      "Avocado toast": 1150,
      "Cold brew": 550,
      "Granola bowl": 895,
    },
  },
  bistro: {
    name: "Harlow's Kitchen",
    country: "US",
    address: "77 Tamarack Avenue, Denver, CO 80202",
    categoryId: "Meals",
    taxRatePct: 8,
    priceByProduct: {
      "Grilled trout": 2600,
      "Mushroom risotto": 2100,
      "Garden salad": 1200,
      "Sparkling water": 500,
      "Lemon tart": 900,
    },
  },
  taxi: {
    name: "Mesa Cab Company",
    country: "US",
    address: "902 Foundry Road, Denver, CO 80216",
    categoryId: "Transport",
    taxRatePct: 0,
    priceByProduct: { "Metered fare": 2140, "Airport surcharge": 557, "Road toll": 465 },
  },
  stationer: {
    name: "Inkwell Supply",
    country: "US",
    address: "1560 Juniper Way, Denver, CO 80210",
    categoryId: "Office",
    taxRatePct: 8.81,
    priceByProduct: {
      "Copy paper": 899,
      "Toner cartridge": 5499,
      "Dotted notebook": 1650,
      "Gel pens, 6 pack": 925,
      "Padded envelopes": 1249,
    },
  },
  electronics: {
    name: "Voltline Electronics",
    country: "US",
    address: "2300 Granite Blvd, Denver, CO 80222",
    categoryId: "Equipment",
    taxRatePct: 8.81,
    priceByProduct: {
      "USB-C dock": 8900,
      "Portable SSD 1 TB": 10900,
      "Desk lamp": 4500,
      "HDMI cable": 1499,
    },
  },
  airline: {
    name: "Bluefinch Air",
    country: "US",
    address: "8 Runway Drive, Denver, CO 80249",
    categoryId: "Travel",
    taxRatePct: 0,
    priceByProduct: { "Economy fare": 31800, "Checked bag": 4000, "Seat selection": 2400 },
  },
  internet: {
    name: "Peakline Fiber",
    country: "US",
    address: "55 Signal Court, Denver, CO 80203",
    categoryId: "Utilities",
    taxRatePct: 0,
    priceByProduct: { "Internet, 1 month": 6500, "Mobile plan": 3000 },
  },
  designSoftware: {
    name: "Draftly Software",
    country: "US",
    address: "210 Pier Lane, Seattle, WA 98101",
    categoryId: "Software",
    taxRatePct: 4.81,
    priceByProduct: { "Studio plan, 1 month": 5400 },
  },
  hosting: {
    name: "Nordlicht Hosting",
    country: "DE",
    address: "Speicherweg 14, 20457 Hamburg",
    categoryId: "Software",
    taxRatePct: 19,
    priceByProduct: { "Cloud-Server, 1 Monat": 1785, Datensicherung: 357, Domain: 119 },
  },
  frenchCafe: {
    name: "Café Lumière",
    country: "FR",
    address: "12 rue des Tilleuls, 69002 Lyon",
    categoryId: "Meals",
    taxRatePct: 10,
    priceByProduct: {
      "Croque monsieur": 780,
      "Salade lyonnaise": 1250,
      "Café crème": 380,
      "Tarte praline": 560,
    },
  },
  frenchHotel: {
    name: "Hôtel des Canuts",
    country: "FR",
    address: "3 montée du Métier, 69004 Lyon",
    categoryId: "Travel",
    taxRatePct: 10,
    priceByProduct: { "Chambre, 1 nuit": 11800, "Petit déjeuner": 1600 },
  },
  germanStationer: {
    name: "Papeterie Brückner",
    country: "DE",
    address: "Lindenstraße 28, 50674 Köln",
    categoryId: "Office",
    taxRatePct: 19,
    priceByProduct: {
      "Druckerpapier A4": 649,
      "Ordner breit": 329,
      Notizbuch: 1290,
      Briefumschläge: 279,
    },
  },
  spanishTaxi: {
    name: "Radio Taxi Turia",
    country: "ES",
    address: "Calle del Naranjo 9, 46003 Valencia",
    categoryId: "Transport",
    taxRatePct: 10,
    priceByProduct: { Carrera: 1865, "Suplemento aeropuerto": 540 },
  },
  portugueseCafe: {
    name: "Pastelaria Estrela",
    country: "PT",
    address: "Rua das Gaivotas 41, 1200-202 Lisboa",
    categoryId: "Meals",
    taxRatePct: 13,
    priceByProduct: {
      "Sopa do dia": 320,
      "Bacalhau à Brás": 1150,
      "Pastel de nata": 140,
      Galão: 190,
    },
  },
  britishRail: {
    name: "Pennine Rail",
    country: "GB",
    address: "4 Viaduct Road, Leeds LS1 4DY",
    categoryId: "Transport",
    taxRatePct: 0,
    priceByProduct: { "Off-peak return": 4280, "Day travelcard": 1520 },
  },
  ramenShop: {
    name: "Ramen Hoshizora",
    country: "JP",
    address: "2-14 Sakuragaoka, Tokyo 150-0031",
    categoryId: "Meals",
    taxRatePct: 10,
    priceByProduct: { "Shoyu ramen": 1180, Gyoza: 520, "Green tea": 280 },
  },
} satisfies Record<string, Merchant>;
