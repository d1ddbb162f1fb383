import { getLocales } from "expo-localization";

import { readDeviceLocale } from "@/src/services/device/locale";

jest.mock("expo-localization");

test("the language is the first preferred one that the app has", () => {
  getLocales.mockReturnValue([{ languageCode: "ca" }, { languageCode: "es" }]);

  expect(readDeviceLocale().deviceLanguage).toBe("es");
});

test("the language is English when the app has none of the preferred ones", () => {
  getLocales.mockReturnValue([{ languageCode: "ja" }]);

  expect(readDeviceLocale().deviceLanguage).toBe("en");
});

test("a numeric area is not taken for a country", () => {
  getLocales.mockReturnValue([{ languageCode: "es", regionCode: "419", decimalSeparator: "," }]);

  expect(readDeviceLocale().regionalFormat).toEqual({
    localeTag: "es",
    region: null,
    decimalSeparator: ",",
  });
});
