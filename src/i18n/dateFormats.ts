import { convertDayToUtcNoon } from "@/src/domain/dates";
import type { Language, RegionalFormat } from "@/src/domain/locale";

const DATE_STYLES = {
  day: { day: "numeric", month: "short", year: "numeric" },
  longDay: { day: "numeric", month: "long", year: "numeric" },
  numericDay: { day: "2-digit", month: "2-digit", year: "numeric" },
  dayWithoutYear: { day: "numeric", month: "short" },
  month: { month: "long", year: "numeric" },
  monthWithoutYear: { month: "long" },
  shortMonth: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = "day" | "longDay" | "numericDay" | "dayWithoutYear";
type MonthStyle = "month" | "monthWithoutYear" | "shortMonth";

/** Month names follow `language`; the order of an all-numeric date follows the region. */
export function createDateFormats(language: Language, { localeTag, region }: RegionalFormat) {
  const languageTag = region ? `${language}-${region}` : language;
  const formatters: Partial<Record<DayStyle | MonthStyle, Intl.DateTimeFormat>> = {};

  function formatDate(day: string, style: DayStyle | MonthStyle): string {
    const tag = style === "numericDay" ? localeTag : languageTag;
    formatters[style] ??= new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: "UTC" });
    return formatters[style].format(convertDayToUtcNoon(day));
  }

  return {
    formatDay: (day: string, style: DayStyle = "day") => formatDate(day, style),
    formatMonth: (monthKey: string, style: MonthStyle = "month") =>
      formatDate(`${monthKey}-01`, style),
  };
}
