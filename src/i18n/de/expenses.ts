import type { expenses as english } from "@/src/i18n/en/expenses";

export const expenses: typeof english = {
  scan: "Beleg scannen",
  export: "Exportieren",
  search: "Händler suchen",
  layout: {
    label: "Ansicht",
    list: "Liste",
    grid: "Raster",
  },
  drafts: {
    title: "Entwürfe",
    unnamed: "Neuer Beleg",
    waiting: "Wartet aufs Auslesen",
    held: "Über dem Gratis-Limit",
    rejected: "Nicht lesbar",
  },
  filter: {
    title: "Filter",
    activeLabel: "Filter, %{count} aktiv",
    active: "Aktive Filter",
    categories: "Kategorien",
    period: "Zeitraum",
    periods: {
      thisMonth: "Dieser Monat",
      lastMonth: "Letzter Monat",
      thisYear: "Dieses Jahr",
      lastYear: "Letztes Jahr",
    },
    from: "Von",
    to: "Bis",
    fromDay: "Ab %{day}",
    toDay: "Bis %{day}",
    remove: "Filter entfernen: %{name}",
    clear: "Zurücksetzen",
    show: {
      one: "%{count} Ausgabe anzeigen",
      other: "%{count} Ausgaben anzeigen",
    },
  },
  selection: {
    start: "Auswählen",
    end: "Auswahl beenden",
    count: {
      one: "%{count} ausgewählt",
      other: "%{count} ausgewählt",
    },
    selectAll: "Alle wählen",
    deselectAll: "Alle abwählen",
  },
  changeCategory: {
    title: "Kategorie ändern",
    confirm: {
      one: "%{count} Ausgabe ändern",
      other: "%{count} Ausgaben ändern",
    },
    draftsExcluded: "Entwürfe bleiben unverändert. Ihre Kategorie wählst du beim Prüfen.",
    done: "Kategorie geändert",
  },
  delete: {
    title: {
      one: "%{count} Ausgabe löschen?",
      other: "%{count} Ausgaben löschen?",
    },
    message: {
      one: "Ihr Beleg wird ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.",
      other: "Ihre Belege werden ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.",
    },
  },
  empty: {
    title: "Noch keine Ausgaben",
    message: "Scanne deinen ersten Beleg, und Plumslip trägt die Angaben ein.",
  },
  noMatch: {
    title: "Keine passenden Ausgaben",
    message: "Prüfe die Schreibweise oder nutze weniger Filter.",
    clear: "Suche und Filter zurücksetzen",
  },
};
