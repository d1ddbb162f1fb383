import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { NsiItem, NsiJSON } from "name-suggestion-index";

import { BUILT_IN_CATEGORIES } from "../../contract/extraction";
import { splitPhraseList } from "../src/data/phraseList";
import { EXCLUDED_PATHS, PATHS_BY_CATEGORY } from "../src/data/vendors/brandSources";
import { WELL_KNOWN_BRANDS } from "../src/data/vendors/wellKnownBrands";
import { createNameKey } from "../src/interpret/vendor/nameKey";

/** `countries` holds space-separated ISO 3166-1 codes, and is empty for a worldwide brand. */
type BrandRecord = [key: string, name: string, category: string, countries: string];

const OUTPUT_PATH = path.join(__dirname, "../src/data/vendors/generated/brands.json");
const LATIN_NAME_PATTERN = /^[\p{Script=Latin}\d\p{P}\p{S} ]+$/u;
/** Matches "de" and subdivisions such as "us-ca.geojson", but not continents or "001". */
const COUNTRY_LOCATION_PATTERN = /^[a-z]{2}(?=$|-)/;

/** Writes the brand index: name-suggestion-index trimmed to its Latin names, plus our own list. */
export async function buildBrands(): Promise<void> {
  const sourcePath = require.resolve("name-suggestion-index/dist/json/nsi.min.json");
  const { nsi }: NsiJSON = JSON.parse(await readFile(sourcePath, "utf8"));

  const wellKnownRecords = BUILT_IN_CATEGORIES.flatMap((category) =>
    splitPhraseList(WELL_KNOWN_BRANDS[category]).map((name) => createRecord(name, category, [])),
  );
  const indexRecords = Object.entries(nsi).flatMap(([indexPath, { items }]) => {
    const category = getCategory(indexPath);
    if (category === undefined) return [];
    return items.flatMap((item) =>
      getNames(item).map((name) => createRecord(name, category, getCountries(item))),
    );
  });

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify([...wellKnownRecords, ...indexRecords]));
}

function createRecord(name: string, category: string, countries: string[]): BrandRecord {
  return [createNameKey(name), name, category, countries.join(" ")];
}

function getCategory(indexPath: string): string | undefined {
  const entry = Object.entries(PATHS_BY_CATEGORY).find(([, paths]) => paths.includes(indexPath));
  if (entry) return entry[0];
  const isIncluded = indexPath.startsWith("brands/") && !EXCLUDED_PATHS.includes(indexPath);
  return isIncluded ? "Other" : undefined;
}

function getNames({ tags }: NsiItem): string[] {
  const names = tags.brand
    ? [tags.brand, tags.name]
    : [tags.network, tags["network:short"], tags.operator];
  return [...new Set(names)]
    .filter((name) => name !== undefined)
    .filter((name) => LATIN_NAME_PATTERN.test(name) && createNameKey(name).length > 1);
}

function getCountries({ locationSet }: NsiItem): string[] {
  const locations: unknown[] = locationSet.include ?? [];
  const codes = locations.flatMap(
    (location) => COUNTRY_LOCATION_PATTERN.exec(String(location)) ?? [],
  );
  if (codes.length < locations.length) return [];
  // The index uses the reserved code FX for metropolitan France.
  return [...new Set(codes.map((code) => (code === "fx" ? "FR" : code.toUpperCase())))];
}
