import { de } from "@/src/i18n/de";
import { en } from "@/src/i18n/en";
import { es } from "@/src/i18n/es";
import { fr } from "@/src/i18n/fr";
import { pt } from "@/src/i18n/pt";
import { flattenMessages } from "@/test/fixtures/messages";

function listPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(/%\{(?!count\})\w+\}/g)),
    ]),
  );
}

test.each(Object.entries({ es, fr, pt, de }))(
  "%s has the keys and placeholders of English",
  (_language, messages) => {
    expect(listPlaceholdersByKey(messages)).toEqual(listPlaceholdersByKey(en));
  },
);
