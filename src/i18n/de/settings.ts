import type { settings as english } from "@/src/i18n/en/settings";

export const settings: typeof english = {
  title: "Einstellungen",
  plan: {
    overline: "Dein Tarif",
    free: "Gratis",
    scans: "Scans",
    exports: "Exporte",
    invoices: "Rechnungen",
    remaining: "%{remaining} von %{limit} übrig",
    activeUntil: "%{plan} · aktiv bis %{date}",
    active: "%{plan} · das Verlängerungsdatum steht im Store",
    upgrade: "Zu Pro wechseln",
    upgradeHelp: "Ohne Limit, ohne Werbung",
  },
  general: "Allgemein",
  language: "Sprache",
  defaultCurrency: "Standardwährung",
  business: "Unternehmen",
  profileHelp: "Deine Angaben auf Rechnungen",
  clientCount: {
    one: "%{count} Kunde",
    other: "%{count} Kunden",
  },
  data: "Deine Daten",
  privacyNote:
    "Deine Daten bleiben auf diesem Gerät und in seinen Sicherungen. Scans werden nur zum Auslesen gesendet.",
  lock: {
    title: "App-Sperre",
    biometrics: "Biometrie beim Start und nach einer Minute Pause",
    passcode: "Ohne Biometrie öffnet sie sich mit deinem Gerätecode",
    none: "Dieses Telefon hat keine Displaysperre, daher öffnet sich Plumslip ohne Abfrage.",
    unavailable: "Richte zuerst Gesicht oder Fingerabdruck auf deinem Telefon ein",
    changePrompt: "Bestätige, dass du es bist",
    unchanged: "Nicht bestätigt. Die App-Sperre bleibt unverändert.",
    locked: "Deine Daten sind gesperrt.",
    unlock: "Entsperren",
    unlockPrompt: "Plumslip entsperren",
    passcodeHint: "Du kannst auch mit deinem Gerätecode entsperren.",
  },
  categories: {
    title: "Kategorien",
    count: {
      one: "%{count} Kategorie",
      other: "%{count} Kategorien",
    },
    add: "Kategorie hinzufügen",
    edit: "Kategorie bearbeiten",
    name: "Name",
    saved: "Kategorie gespeichert",
    limit: "Es sind höchstens %{limit} Kategorien möglich. Lösche zuerst eine.",
    fallbackHelp:
      "Diese Kategorie lässt sich nicht löschen. Sie übernimmt die Ausgaben gelöschter Kategorien.",
    delete: "Kategorie löschen",
    deleteTitle: "„%{name}“ löschen?",
    deleteEmpty: "Diese Kategorie enthält keine Ausgaben.",
    deleteMessage: {
      one: "%{count} Ausgabe wird nach „%{fallback}“ verschoben.",
      other: "%{count} Ausgaben werden nach „%{fallback}“ verschoben.",
    },
    deleted: "Kategorie gelöscht",
  },
};
