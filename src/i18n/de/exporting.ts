import type { exporting as english } from "@/src/i18n/en/exporting";

export const exporting: typeof english = {
  title: "Export",
  scope: "Was exportiert wird",
  selectedItems: "Auswahl",
  months: "Monate",
  shortcuts: "Zeiträume in %{year}",
  wholeYear: "Jahr",
  quarter: "Q%{quarter}",
  generate: "Erstellen",
  chooseMonths: "Wähle mindestens einen Monat",
  sheetCount: {
    one: "%{count} Blatt",
    other: "%{count} Blätter",
  },
  receiptCount: {
    one: "%{count} Beleg",
    other: "%{count} Belege",
  },
  exportsLeft: "Noch %{remaining} von %{limit} Gratis-Exporten im Monat",
  draftsLeftOut: {
    one: "%{count} Entwurf ist nicht enthalten",
    other: "%{count} Entwürfe sind nicht enthalten",
  },
  empty: {
    title: "Noch nichts zu exportieren",
    message: "Speichere eine Ausgabe, dann erscheint ihr Monat hier.",
  },
  selection: {
    change: "Ändern",
    more: {
      one: "und %{count} weitere",
      other: "und %{count} weitere",
    },
    emptyTitle: "Keine Ausgaben ausgewählt",
    emptyMessage: "Wähle beliebige aus deiner Liste, etwa die einer Reise oder eines Projekts.",
    choose: "Ausgaben auswählen",
  },
  pack: {
    title: "Steuerberater-Paket",
    help: "Ein ZIP mit Tabelle, Belegen und Rechnungen",
    progress: "Unterlagen werden gepackt",
    missingTitle: {
      one: "%{count} Belegdatei fehlt",
      other: "%{count} Belegdateien fehlen",
    },
  },
  preview: {
    title: "Exportvorschau",
    sheets: "Tabellenblätter",
    kilobytes: "%{size} KB",
    share: "Teilen",
    alreadyCounted: "Erneutes Teilen dieser Datei ist gratis",
    shareFailed:
      "Die Datei konnte nicht geteilt werden. Prüfe den freien Speicher und versuche es erneut.",
    unavailableTitle: "Kein Export vorhanden",
    unavailableMessage: "Wähle Monate oder Ausgaben und erstelle ihn erneut.",
    chooseAgain: "Auswahl treffen",
  },
  files: {
    workbook: "Ausgaben %{period}",
    pack: "Buchhaltung %{period}",
    period: "%{from} bis %{to}",
    register: "Rechnungsausgangsbuch %{period}",
    receipts: "Belege",
    missing: "Datei fehlt",
  },
  columns: {
    month: "Monat",
    receipt: "Beleg",
    number: "Nummer",
    client: "Kunde",
    clientTaxId: "Steuernummer des Kunden",
    issueDate: "Rechnungsdatum",
    dueDate: "Fällig am",
    paidDate: "Bezahlt am",
    taxRate: "Steuersatz (%)",
    file: "Datei",
  },
};
