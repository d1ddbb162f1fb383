import type { exporting as english } from "@/src/i18n/en/exporting";

export const exporting: typeof english = {
  title: "Exporter",
  scope: "Éléments à exporter",
  selectedItems: "Sélection",
  months: "Mois",
  shortcuts: "Périodes de %{year}",
  wholeYear: "Année",
  quarter: "T%{quarter}",
  generate: "Générer",
  chooseMonths: "Choisissez au moins un mois",
  sheetCount: {
    one: "%{count} feuille",
    other: "%{count} feuilles",
  },
  receiptCount: {
    one: "%{count} justificatif",
    other: "%{count} justificatifs",
  },
  invoiceCount: {
    one: "%{count} facture",
    other: "%{count} factures",
  },
  exportsLeft: "Exports gratuits restants ce mois-ci : %{remaining} sur %{limit}",
  draftsLeftOut: {
    one: "%{count} brouillon n’est pas inclus",
    other: "%{count} brouillons ne sont pas inclus",
  },
  empty: {
    title: "Rien à exporter pour l’instant",
    message: "Enregistrez une dépense et son mois apparaîtra ici.",
  },
  selection: {
    change: "Modifier",
    more: {
      one: "et %{count} autre",
      other: "et %{count} autres",
    },
    emptyTitle: "Aucune dépense sélectionnée",
    emptyMessage: "Choisissez-en dans votre liste, par exemple celles d’un voyage ou d’un projet.",
    choose: "Choisir des dépenses",
  },
  pack: {
    title: "Dossier comptable",
    help: "Un ZIP avec le classeur, les justificatifs et les factures",
    progress: "Préparation du dossier",
    missingTitle: {
      one: "%{count} justificatif est introuvable",
      other: "%{count} justificatifs sont introuvables",
    },
  },
  preview: {
    title: "Aperçu de l’export",
    sheets: "Feuilles",
    kilobytes: "%{size} Ko",
    share: "Partager",
    alreadyCounted: "Repartager ce fichier est gratuit",
    shareFailed: "Le fichier n’a pas pu être partagé. Vérifiez l’espace libre et réessayez.",
    unavailableTitle: "Aucun export à afficher",
    unavailableMessage: "Choisissez des mois ou des dépenses, puis générez-le à nouveau.",
    chooseAgain: "Choisir quoi exporter",
  },
  files: {
    workbook: "Dépenses %{period}",
    pack: "Comptabilité %{period}",
    period: "%{from} à %{to}",
    register: "Journal des factures %{period}",
    receipts: "Justificatifs",
    missing: "Fichier introuvable",
  },
  columns: {
    month: "Mois",
    receipt: "Justificatif",
    number: "Numéro",
    client: "Client",
    clientTaxId: "N° fiscal du client",
    issueDate: "Date d’émission",
    dueDate: "Échéance",
    paidDate: "Payée le",
    taxRate: "Taux de taxe (%)",
    file: "Fichier",
  },
};
