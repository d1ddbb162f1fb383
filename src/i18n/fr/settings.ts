import type { settings as english } from "@/src/i18n/en/settings";

export const settings: typeof english = {
  title: "Réglages",
  plan: {
    overline: "Votre formule",
    free: "Gratuit",
    scans: "Scans",
    exports: "Exports",
    invoices: "Factures",
    remaining: "Reste %{remaining} sur %{limit}",
    activeUntil: "%{plan} · actif jusqu’au %{date}",
    active: "%{plan} · la boutique indique la date de renouvellement",
    upgrade: "Passer à Pro",
    upgradeHelp: "Sans limites ni publicité",
  },
  general: "Général",
  language: "Langue",
  defaultCurrency: "Devise par défaut",
  business: "Entreprise",
  profileHelp: "Vos coordonnées sur les factures",
  clientCount: {
    one: "%{count} client",
    other: "%{count} clients",
  },
  data: "Vos données",
  privacyNote:
    "Vos données restent sur cet appareil et dans ses sauvegardes. Les scans ne sont envoyés que pour être lus.",
  lock: {
    title: "Verrouillage de l’app",
    biometrics: "Visage ou empreinte à l’ouverture et après une minute d’absence",
    passcode: "Sans biométrie, l’app s’ouvre avec votre code",
    none: "Ce téléphone n’a pas de verrouillage d’écran : Plumslip s’ouvre sans rien demander.",
    unavailable: "Configurez d’abord le visage ou l’empreinte dans les réglages du téléphone",
    changePrompt: "Confirmez votre identité",
    unchanged: "Identité non confirmée : le verrouillage est inchangé.",
    locked: "Vos données sont verrouillées.",
    unlock: "Déverrouiller",
    unlockPrompt: "Déverrouiller Plumslip",
    passcodeHint: "Vous pouvez aussi utiliser le code du téléphone.",
  },
  categories: {
    title: "Catégories",
    count: {
      one: "%{count} catégorie",
      other: "%{count} catégories",
    },
    add: "Ajouter une catégorie",
    edit: "Modifier la catégorie",
    name: "Nom",
    saved: "Catégorie enregistrée",
    limit: "La limite est de %{limit} catégories. Supprimez-en une pour en ajouter.",
    fallbackHelp:
      "Cette catégorie ne peut pas être supprimée. Elle reçoit les dépenses de celles qui le sont.",
    delete: "Supprimer la catégorie",
    deleteTitle: "Supprimer « %{name} » ?",
    deleteEmpty: "Cette catégorie ne contient aucune dépense.",
    deleteMessage: {
      one: "%{count} dépense passera dans « %{fallback} ».",
      other: "%{count} dépenses passeront dans « %{fallback} ».",
    },
    deleted: "Catégorie supprimée",
  },
};
