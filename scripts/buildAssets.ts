import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";

import { buildSync } from "esbuild";

import { CURRENCY_CODES } from "@/contract/currency";
import { LANGUAGES } from "@/src/domain/locale";

const ROOT_DIRECTORY = resolve(__dirname, "..");
const OUTPUT_DIRECTORY = resolve(ROOT_DIRECTORY, "assets/generated");

/** ISO 4217 codes of funds, metals and accounting units, which nobody pays with. */
const NON_CURRENCY_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|OF|PF)..)$/;

function bundlePdfViewer(): string {
  const { outputFiles } = buildSync({
    entryPoints: [resolve(ROOT_DIRECTORY, "src/documents/pdfViewer/page.ts")],
    bundle: true,
    minify: true,
    format: "esm",
    target: ["safari16.4", "chrome100"],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}

/** Hermes has no `Intl.DisplayNames`, so the names ship with the app. */
function listCurrencyNames(language: string) {
  const displayNames = new Intl.DisplayNames(language, { type: "currency" });
  return CURRENCY_CODES.filter((code) => !NON_CURRENCY_PATTERN.test(code)).map((code) => {
    const name = displayNames.of(code) ?? code;
    return { code, name: name.charAt(0).toUpperCase() + name.slice(1) };
  });
}

function writeAsset(fileName: string, data: unknown): void {
  writeFileSync(resolve(OUTPUT_DIRECTORY, fileName), JSON.stringify(data));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeAsset("pdfViewerScript.json", bundlePdfViewer());
writeAsset(
  "currencyNames.json",
  Object.fromEntries(LANGUAGES.map((language) => [language, listCurrencyNames(language)])),
);
