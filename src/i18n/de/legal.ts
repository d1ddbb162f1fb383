import type { legal as english } from "@/src/i18n/en/legal";

export const legal: typeof english = {
  title: "Rechtliches",
  privacy: "Datenschutz",
  terms: "Bedingungen",
  records: {
    title: "Deine Daten bleiben bei dir",
    text: "Plumslip hat keine Konten. Ausgaben, Belege, Rechnungen und Kunden liegen auf diesem Gerät, und wir haben keine Kopie. Die Sicherung deines Telefons kann sie enthalten. Exportierte oder geteilte Dateien gehen dorthin, wohin du sie sendest.",
  },
  scans: {
    title: "Was ein Scan sendet",
    text: "Das Foto oder PDF geht verschlüsselt an unseren eigenen Lesedienst in der Google Cloud, mit einer zufälligen Installations-ID, der Region deines Geräts und bei Pro dem Kaufnachweis des Stores. Die manuelle Eingabe sendet nichts.",
  },
  retention: {
    title: "Scans werden nicht aufbewahrt",
    text: "Nichts davon wird gespeichert, protokolliert, zum Training genutzt oder an eine fremde KI gegeben. Die Zugriffsprotokolle der Google Cloud enthalten Uhrzeit und IP-Adresse.",
  },
  tracking: {
    title: "Kein Tracking",
    text: "Es gibt keine Nutzungsanalyse und keine Werbenetzwerke. Die einzige Anzeige ist unsere eigene für Pro. Der Store wickelt die Zahlung ab, dein Telefon prüft Gesicht oder Fingerabdruck; Plumslip sieht beides nicht.",
  },
  erasing: {
    title: "Daten löschen",
    text: "Das Zurücksetzen in den Einstellungen löscht deine Daten und Dateien von diesem Gerät. Sicherungen und geteilte Dateien bleiben, wo du sie abgelegt hast.",
  },
  subscription: {
    title: "Das Pro-Abo",
    text: "Pro wird monatlich oder jährlich über dein Konto im App Store oder bei Google Play abgerechnet, zum vor dem Kauf angezeigten Preis. Es verlängert sich automatisch, wenn du nicht mindestens 24 Stunden vor Ablauf dort kündigst. Das Löschen der App ist keine Kündigung. Erstattungen übernimmt der Store.",
  },
  lapse: {
    title: "Wenn Pro endet",
    text: "Es gelten wieder die monatlichen Gratis-Limits. Alles Gespeicherte kannst du weiter ansehen, bearbeiten und sichern.",
  },
  accuracy: {
    title: "Prüfe die Zahlen",
    text: "Das automatische Auslesen kann Fehler machen, prüfe daher jeden Beleg vor dem Speichern. Plumslip leistet keine Steuer- oder Rechtsberatung. Für deine Rechnungen, Steuererklärungen und die Aufbewahrung der Originale bist du verantwortlich.",
  },
  backups: {
    title: "Lege eine Sicherung an",
    text: "Deine Daten gehören dir. Da wir keine Kopie haben, können wir sie von einem verlorenen oder gelöschten Telefon nicht zurückholen. Deine Verbraucherrechte bleiben unberührt.",
  },
};
