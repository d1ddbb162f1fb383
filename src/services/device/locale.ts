import { getLocales } from "expo-localization";

import { languageSchema, regionalFormatSchema } from "@/src/domain/locale";
import type { Services } from "@/src/services/interfaces/services";

export function readDeviceLocale(): Pick<Services, "deviceLanguage" | "regionalFormat"> {
  const locales = getLocales();
  const supportedLanguages = locales.flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  const { languageCode, regionCode, decimalSeparator } = locales[0];
  // A region can also be a numeric area, such as 419 for Latin America.
  const region = regionalFormatSchema.shape.region.safeParse(regionCode).data ?? null;
  return {
    deviceLanguage: supportedLanguages[0] ?? "en",
    regionalFormat: {
      localeTag: [languageCode ?? "en", region].filter(Boolean).join("-"),
      region,
      decimalSeparator: decimalSeparator === "," ? "," : ".",
    },
  };
}
