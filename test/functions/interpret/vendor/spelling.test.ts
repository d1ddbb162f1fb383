import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence, type RowInput } from "../createEvidence";
import { OPTIONS } from "../interpretText";

const FRENCH_ROWS = ["3 rue Verte", "75011 Paris", "Total TTC  4,00", "Merci de votre visite"];
const ENGLISH_ROWS = ["18 Elm Street", "Austin, TX 78701", "Total  4.00", "Thank you"];

function interpretRows(rows: RowInput[]) {
  return interpretEvidence(createEvidence(rows), OPTIONS).result;
}

function createLogo(text: string) {
  return { text, scale: 2, confidence: 0.8 };
}

test.each([
  ["CAFE LUM1ERE", "Café Lumière"],
  ["BOULANGERIE DE LA GARE", "Boulangerie de la Gare"],
  ["L'ETOILE DU NORD", "L'Étoile du Nord"],
  ["Ada Morel", "Ada Morel"],
  ["SARL DUPONT ET FILS", "Dupont et Fils SARL"],
  ["ATELIER SAINT-ROCH S.A.R.L.", "Atelier Saint-Roch SARL"],
])("writes the French name %s as %s", (text, expectedVendor) => {
  expect(interpretRows([{ text, confidence: 0.95 }, ...FRENCH_ROWS]).vendor).toBe(expectedVendor);
});

test.each([
  ["O'MALLEY'S BBQ", "O'Malley's BBQ"],
  ["MCALLISTER TOOLS, INC", "McAllister Tools Inc."],
  ["J&A PLUMBING", "J&A Plumbing"],
  ["WAL*MART", "Walmart"],
  ["inkWorks Studio", "inkWorks Studio"],
  ["HARBOR PRiNT ROOM", "Harbor Print Room"],
  ["STUDIO 54", "Studio 54"],
])("writes the English name %s as %s", (text, expectedVendor) => {
  expect(interpretRows([{ text, confidence: 0.95 }, ...ENGLISH_ROWS]).vendor).toBe(expectedVendor);
});

describe("a misread logo", () => {
  test("is corrected from the web address", () => {
    const rows = [createLogo("BRAMBIEWICK"), ...ENGLISH_ROWS, "www.bramblewick.com"];
    expect(interpretRows(rows).vendor).toBe("Bramblewick");
  });

  test("keeps its spaces when the web address corrects it", () => {
    const rows = [createLogo("COPPEN KETTIE"), ...ENGLISH_ROWS, "hello@copperkettle.com"];
    expect(interpretRows(rows).vendor).toBe("Copper Kettle");
  });

  test("is corrected from a second printing", () => {
    const rows = [
      createLogo("COPPER KETTIE"),
      ...ENGLISH_ROWS,
      "Copper Kettle gift cards never expire",
    ];
    expect(interpretRows(rows).vendor).toBe("Copper Kettle");
  });

  test("is corrected from the brand index", () => {
    expect(interpretRows([createLogo("STARBUCKE"), ...ENGLISH_ROWS]).vendor).toBe("Starbucks");
  });

  test("is corrected from the brand index before a branch name", () => {
    expect(interpretRows([createLogo("HOLIDAV INN AUSTIN"), ...ENGLISH_ROWS]).vendor).toBe(
      "Holiday Inn Austin",
    );
  });

  test("is corrected from the kinds of business", () => {
    expect(interpretRows([createLogo("OLMO RESTAURAMT"), ...ENGLISH_ROWS]).vendor).toBe(
      "Olmo Restaurant",
    );
  });

  test("is not changed by an unrelated similar word", () => {
    const rows = [createLogo("VELVET CAKE ROOM"), ...ENGLISH_ROWS, "Take one home"];
    expect(interpretRows(rows).vendor).toBe("Velvet Cake Room");
  });

  test("is flagged when nothing confirms its spelling", () => {
    expect(interpretRows([createLogo("BRAMBIEWICK"), ...ENGLISH_ROWS]).uncertain).toContain(
      "vendor",
    );
  });
});

test("a misread greeting is not taken for the name", () => {
  const rows = [{ text: "WELCOHE", scale: 2, confidence: 0.89 }, "Norvane", ...ENGLISH_ROWS];
  expect(interpretRows(rows).vendor).toBe("Norvane");
});

test("a clearly read name is not changed to a similar brand", () => {
  expect(interpretRows([{ text: "STARDUCKS", confidence: 0.99 }, ...ENGLISH_ROWS]).vendor).toBe(
    "Starducks",
  );
});
