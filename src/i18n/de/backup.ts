import type { backup as english } from "@/src/i18n/en/backup";

export const backup: typeof english = {
  title: "Datensicherung",
  lastBackup: "Letzte Sicherung",
  lastBackupOn: "Letzte Sicherung: %{date}",
  noBackup: "Noch keine Sicherung",
  upToDate: "Seitdem wurde keine Ausgabe oder Rechnung hinzugefügt oder bearbeitet.",
  noRecords: "Auf diesem Telefon gibt es noch keine Ausgaben oder Rechnungen.",
  changedCount: {
    one: "%{count} Eintrag gibt es nur auf diesem Telefon.",
    other: "%{count} Einträge gibt es nur auf diesem Telefon.",
  },
  reminder: "Zeit für eine Sicherung",
  counts: {
    expenses: "Ausgaben",
    receipts: "Belege",
    invoices: "Rechnungen",
    clients: "Kunden",
  },
  create: {
    action: "Jetzt sichern",
    fileName: "Plumslip-Sicherung %{date}",
    adviceTitle: "Extern aufbewahren",
    advice:
      "Die Sicherung ist eine ZIP-Datei mit allen Daten und Belegen. Sie hat kein Passwort, speichere sie also an einem privaten Ort.",
    progress: "Sicherung wird erstellt",
    failed: "Die Sicherung ist fehlgeschlagen. Prüfe den freien Speicher und versuche es erneut.",
  },
  missingFiles: {
    one: "%{count} Datei fehlte auf dem Telefon. Ihr Eintrag ist ohne sie gesichert.",
    other: "%{count} Dateien fehlten auf dem Telefon. Ihre Einträge sind ohne sie gesichert.",
  },
  restore: {
    action: "Sicherung wiederherstellen",
    help: "Du siehst ihren Inhalt, bevor etwas ersetzt wird",
    checking: "Sicherung wird geprüft",
    confirmTitle: "Sicherung vom %{date} wiederherstellen?",
    current: "Jetzt",
    incoming: "Sicherung",
    replaces:
      "Die Sicherung ersetzt alle Daten auf diesem Telefon, samt Kategorien und Firmenprofil. Tarif, Sprache und App-Sperre bleiben.",
    lostCount: {
      one: "%{count} Eintrag geht verloren",
      other: "%{count} Einträge gehen verloren",
    },
    lostHelp:
      "Auf diesem Telefon gibt es Ausgaben, Rechnungen oder Änderungen, die in der Sicherung fehlen.",
    confirm: "Ersetzen und wiederherstellen",
    progress: "Daten werden wiederhergestellt",
    done: "Sicherung wiederhergestellt",
    failed:
      "Die Wiederherstellung ist fehlgeschlagen, nichts wurde geändert. Prüfe den freien Speicher und versuche es erneut.",
  },
  refusal: {
    title: "Nichts wurde geändert",
    foreign:
      "Diese Datei ist keine Plumslip-Sicherung. Wähle die ZIP-Datei, die „Jetzt sichern“ erstellt hat.",
    damaged:
      "Diese Sicherung ist unvollständig oder beschädigt. Kopiere sie erneut auf dieses Telefon oder wähle eine andere.",
    newerVersion:
      "Diese Sicherung stammt aus einer neueren Version von Plumslip. Aktualisiere die App und versuche es erneut.",
    unsafePath:
      "Eine Datei in diesem Archiv verweist aus ihrem Ordner hinaus, daher ist es nicht sicher. Wähle eine andere Sicherung.",
    tooLarge:
      "Entpackt überschreitet dieses Archiv die Grenze von %{gigabytes} GB insgesamt oder %{megabytes} MB an Einträgen.",
  },
  reset: {
    action: "Daten zurücksetzen",
    help: "Alle Daten und Belege auf diesem Telefon löschen",
    title: "Alle Daten löschen?",
    backUpFirst: "Zuerst sichern",
    confirm: "Alles löschen",
    done: "Alle Daten gelöscht",
    continue: "Weiter",
    checkBackup: "Prüfe, ob du die Datei außerhalb der App gespeichert hast.",
    message:
      "Ausgaben, Belege, Rechnungen, Kunden, Kategorien und Firmenprofil werden gelöscht, und Rechnungsnummern beginnen wieder bei 1. Das lässt sich nicht rückgängig machen. Dein Tarif bleibt.",
  },
  keepOpen: "Lass Plumslip bis zum Ende geöffnet.",
};
