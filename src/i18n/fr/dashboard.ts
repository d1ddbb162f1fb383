import type { dashboard as english } from "@/src/i18n/en/dashboard";

export const dashboard: typeof english = {
  month: {
    previous: "Mois précédent",
    next: "Mois suivant",
    choose: "Choisir un mois",
    label: "Mois : %{month}",
    previousYear: "Année précédente",
    nextYear: "Année suivante",
    current: "Ce mois-ci",
  },
  spent: "Total dépensé",
  spentSoFar: "Dépensé à ce jour",
  change: {
    more: "%{percentage} de plus qu’en %{month}",
    less: "%{percentage} de moins qu’en %{month}",
    same: "À peu près autant qu’en %{month}",
  },
  actions: {
    scan: "Scanner",
  },
  drafts: {
    title: {
      one: "%{count} brouillon en attente",
      other: "%{count} brouillons en attente",
    },
    message: "Un brouillon compte une fois enregistré.",
  },
  otherMonth: {
    title: "Classé en %{month}",
  },
  categories: {
    title: "Par catégorie",
    taxIncluded: "Dont TVA",
  },
  trend: "Évolution sur six mois",
  recentlySaved: "Derniers ajouts",
  latestInMonth: "Dernières en %{month}",
  seeAll: "Tout voir",
  empty: {
    title: "Aucune dépense ce mois-ci",
    message: "Scannez un justificatif pour voir où va votre argent.",
  },
};
