import type { paywall as english } from "@/src/i18n/en/paywall";

export const paywall: typeof english = {
  title: "Plumslip Pro",
  pitch: {
    overline: "Mehr erledigen",
    title: "Deine Belege, ohne Limit",
    message: "Gratis sind %{scans} Scans, %{exports} Exporte und %{invoices} Rechnungen im Monat.",
  },
  limit: {
    overline: "Monatslimit",
    scans: "%{limit} Gratis-Scans aufgebraucht",
    exports: "%{limit} Gratis-Exporte aufgebraucht",
    invoices: "%{limit} Gratis-Rechnungen aufgebraucht",
    reset: "Die Zählung beginnt am %{date} neu.",
  },
  benefits: {
    scans: "Unbegrenzt scannen",
    priority: "Bevorzugte Verarbeitung",
    documents: "Excel-Exporte und Rechnungen ohne Limit",
    noAds: "Keine Werbung",
  },
  choosePlan: "Abo",
  yearly: {
    name: "Jährlich",
    billing: "Eine Zahlung pro Jahr",
    terms: "%{price} pro Jahr. Verlängert sich automatisch, bis du im Store-Konto kündigst.",
  },
  monthly: {
    name: "Monatlich",
    billing: "Eine Zahlung pro Monat",
    terms: "%{price} pro Monat. Verlängert sich automatisch, bis du im Store-Konto kündigst.",
  },
  saving: "Spare %{percent} %",
  subscribe: "Abonnieren",
  plansUnavailable: {
    title: "Der Store ist nicht erreichbar",
    message: "Prüfe deine Verbindung, um die Preise zu sehen.",
  },
  restore: "Kauf wiederherstellen",
  manage: "Abo verwalten",
  outcome: {
    purchased: "Willkommen bei Pro",
    cancelled: "Kauf abgebrochen. Es wurde nichts berechnet.",
    pending: "Deine Zahlung steht noch aus. Pro startet, sobald der Store sie bestätigt.",
    failed: "Der Store konnte den Kauf nicht abschließen. Versuche es erneut.",
    unreachable: "Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.",
    restored: "Pro wurde wiederhergestellt",
    notFound: "Dieses Store-Konto hat kein aktives Abo.",
  },
  ad: {
    label: "Anzeige",
    message: "Scans, Exporte und Rechnungen ohne Limit und ohne Werbung.",
  },
};
