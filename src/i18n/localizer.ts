import { I18n } from "i18n-js";
import * as cardinals from "make-plural/cardinals";

import { type Category, getBuiltInId } from "@/src/domain/category";
import { type Language, LANGUAGES, type RegionalFormat } from "@/src/domain/locale";

import { createDateFormats } from "./dateFormats";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import type { MessageKey } from "./messageKey";
import { createNumberFormats } from "./numberFormats";
import { pt } from "./pt";

const i18n = new I18n({ en, es, fr, pt, de }, { enableFallback: true });

for (const language of LANGUAGES) {
  // Brazilian Portuguese counts zero as singular in CLDR, but is written in the plural.
  const selectPluralForm = cardinals[language === "pt" ? "pt_PT" : language];
  i18n.pluralization.register(language, (_i18n, count) => [selectPluralForm(count), "other"]);
}

// The default inserts values one after another, so a user's text could be taken for a placeholder.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name === "count" ? "formattedCount" : name]),
  );

export type Localizer = ReturnType<typeof createLocalizer>;

/** Words come from `language`; number and date conventions come from `regionalFormat`. */
export function createLocalizer(language: Language, regionalFormat: RegionalFormat) {
  const numberFormats = createNumberFormats(regionalFormat);

  function t(key: MessageKey, values: Record<string, string | number> = {}): string {
    const { count } = values;
    const formattedCount = typeof count === "number" ? numberFormats.formatNumber(count) : count;
    return i18n.t(key, { ...values, formattedCount, locale: language });
  }

  /** A built-in category is translated until the user renames it. */
  function getCategoryName(category: Category): string {
    const builtInId = getBuiltInId(category);
    return builtInId === category.name ? t(`common.categories.${builtInId}`) : category.name;
  }

  return {
    language,
    regionalFormat,
    t,
    getCategoryName,
    ...numberFormats,
    ...createDateFormats(language, regionalFormat),
  };
}
