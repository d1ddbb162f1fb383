import type { dashboard as english } from "@/src/i18n/en/dashboard";

export const dashboard: typeof english = {
  month: {
    previous: "Vorheriger Monat",
    next: "Nächster Monat",
    choose: "Monat wählen",
    label: "Monat: %{month}",
    previousYear: "Früheres Jahr",
    nextYear: "Späteres Jahr",
    current: "Aktueller Monat",
  },
  spent: "Ausgaben gesamt",
  spentSoFar: "Bisher ausgegeben",
  change: {
    more: "%{percentage} mehr als im %{month}",
    less: "%{percentage} weniger als im %{month}",
    same: "Etwa so viel wie im %{month}",
  },
  actions: {
    scan: "Scannen",
  },
  drafts: {
    title: {
      one: "%{count} Entwurf wartet",
      other: "%{count} Entwürfe warten",
    },
    message: "Entwürfe zählen erst nach dem Speichern.",
  },
  otherMonth: {
    title: "Unter %{month} gespeichert",
  },
  categories: {
    title: "Nach Kategorie",
    taxIncluded: "Enthaltene Steuer",
  },
  trend: "Verlauf über sechs Monate",
  recentlySaved: "Zuletzt gespeichert",
  latestInMonth: "Zuletzt im %{month}",
  seeAll: "Alle ansehen",
  empty: {
    title: "Keine Ausgaben in diesem Monat",
    message: "Scanne einen Beleg und sieh, wohin dein Geld geht.",
  },
};
