import type { scan as english } from "@/src/i18n/en/scan";

export const scan: typeof english = {
  enterManually: "Manuell eingeben",
  capture: {
    title: "Beleg hinzufügen",
    camera: "Kamera",
    cameraHelp: "Einen Beleg oder einen ganzen Stapel fotografieren",
    photos: "Fotos",
    photosHelp: "Bis zu %{limit} aus deiner Galerie wählen",
    pdf: "PDF",
    pdfHelp: "Jeweils bis %{megabytes} MB und %{pages} Seiten",
    manualHelp: "Ohne Beleg, verbraucht keinen Scan",
    privacy: "Die Datei wird zum Auslesen gesendet und nicht aufbewahrt.",
    importing: {
      one: "Beleg wird vorbereitet",
      other: "Beleg %{position} von %{count} wird vorbereitet",
    },
    failed:
      "Eine Datei ließ sich nicht hinzufügen. Prüfe den freien Speicher und versuche es erneut.",
  },
  quota: {
    title: "%{remaining} von %{limit} Scans übrig",
    message: "In diesem Monat. Mit Pro ohne Limit.",
  },
  camera: {
    hint: "Den ganzen Beleg in den Rahmen bringen",
    shutter: "Foto aufnehmen",
    torchOn: "Licht einschalten",
    torchOff: "Licht ausschalten",
    batchMode: "Mehrere Belege",
    review: {
      one: "%{count} Beleg prüfen",
      other: "%{count} Belege prüfen",
    },
    failed: "Das Foto ließ sich nicht aufnehmen. Versuche es erneut.",
    denied: "Kein Zugriff auf die Kamera",
    deniedMessage:
      "Plumslip nutzt die Kamera nur, um deine Belege zu fotografieren. Erlaube das in den Einstellungen oder wähle ein vorhandenes Foto.",
    unavailable: "Die Kamera startet nicht",
    unavailableMessage:
      "Vielleicht nutzt sie eine andere App. Du kannst stattdessen ein Foto wählen.",
    openSettings: "Einstellungen öffnen",
    choosePhotos: "Aus Fotos wählen",
  },
  status: {
    reading: "Beleg wird gelesen",
    readingMessage: "Du musst nicht warten. Du findest ihn unter Ausgaben.",
    draftSaved: "Als Entwurf gespeichert",
    heldMessage:
      "Er wurde nicht gelesen, da deine Gratis-Scans aufgebraucht waren. Versuche es mit Pro oder im neuen Monat, oder gib ihn manuell ein.",
    rejected: "Diese Datei ließ sich nicht lesen",
    rejectedMessage: "Es wurde kein Scan verbraucht. Du kannst die Angaben selbst eingeben.",
    ready: "Bereit zur Prüfung",
    readyMessage: "Nach dem Speichern zählt er in Summen und Exporten.",
  },
  failures: {
    network: "Keine Verbindung. Er wird gelesen, sobald du wieder online bist.",
    busy: "Der Lesedienst ist ausgelastet. Plumslip versucht es gleich erneut.",
    timeout: "Das Lesen hat zu lange gedauert. Plumslip versucht es gleich erneut.",
    server: "Beim Lesedienst gab es ein Problem. Plumslip versucht es gleich erneut.",
    emptyFile: "Die Datei ist leer.",
    fileTooLarge: "Sie ist größer als %{megabytes} MB.",
    unsupportedType: "Sie ist weder ein Foto noch ein PDF.",
    corruptFile: "Die Datei ist beschädigt.",
    passwordProtected: "Das PDF ist mit einem Passwort geschützt.",
    tooManyPages: "Sie hat mehr als %{pages} Seiten.",
    tooManyPixels: "Ihre Auflösung ist zu hoch.",
    nothingReadable: "Darin war kein Beleg zu erkennen.",
    conversionFailed:
      "Das Bild ist beschädigt oder hat ein Format, das dieses Telefon nicht öffnen kann.",
    fileMissing: "Die Datei ist nicht mehr auf diesem Telefon.",
    badRequest: "Der Lesedienst hat die Übertragung abgelehnt.",
  },
  batch: {
    progress: "Gelesene Belege",
    ready: "%{count} zu prüfen",
    reading: "%{count} in Arbeit",
    held: "%{count} über dem Gratis-Limit",
    unread: "%{count} nicht gelesen",
  },
  flags: {
    uncertain: "Unsicher. Bitte am Beleg prüfen.",
    notFound: "Auf dem Beleg nicht gefunden.",
    assumedCurrency: "Nicht gefunden, daher dein Standard.",
    futureDate: "Dieses Datum liegt in der Zukunft.",
  },
  review: {
    title: "Prüfen",
    newTitle: "Neue Ausgabe",
    editTitle: "Ausgabe bearbeiten",
    flagCount: {
      one: "%{count} Feld zu prüfen",
      other: "%{count} Felder zu prüfen",
    },
    duplicate: "Mögliches Duplikat",
    duplicateMessage:
      "Für den %{date} sind schon %{amount} erfasst. Speichere, um beide zu behalten.",
    viewDuplicate: "Ausgabe ansehen",
    sumMismatch:
      "Das ergibt %{sum} und weicht um %{difference} vom Gesamtbetrag ab. Du kannst trotzdem speichern.",
    tipOrRefund: "Trinkgeld oder Erstattung",
    refund: "Erstattung",
    refundHelp: "Geld, das du zurückbekommen hast",
    suggested: "%{name}, Vorschlag",
    saveAndNext: "Speichern und weiter",
    skip: "Zum nächsten Beleg",
    saved: "Ausgabe gespeichert",
    leaveTitle: "Diesen Beleg verwerfen?",
    leaveMessage:
      "Dabei werden die Datei und ihre Angaben gelöscht. Als Entwurf kannst du ihn später fertigstellen.",
    keepDraft: "Als Entwurf behalten",
    discard: "Verwerfen",
  },
  detail: {
    title: "Ausgabe",
    review: "Prüfen und speichern",
    source: "Quelle",
    sources: {
      camera: "Kamera",
      photo: "Foto",
      pdf: "PDF",
      manual: "Manuell erfasst",
    },
    deleteTitle: "Diese Ausgabe löschen?",
    deleteMessage:
      "%{vendor}, %{amount}, wird samt Beleg gelöscht. Das lässt sich nicht rückgängig machen.",
    deleteDraftTitle: "Diesen Entwurf löschen?",
    deleteDraftMessage: "Auch seine Datei wird gelöscht. Das lässt sich nicht rückgängig machen.",
    deleted: "Gelöscht",
  },
};
