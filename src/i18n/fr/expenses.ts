import type { expenses as english } from "@/src/i18n/en/expenses";

export const expenses: typeof english = {
  scan: "Scanner un justificatif",
  export: "Exporter",
  search: "Chercher un fournisseur",
  layout: {
    label: "Affichage",
    list: "Liste",
    grid: "Grille",
  },
  drafts: {
    title: "Brouillons",
    unnamed: "Nouveau justificatif",
    waiting: "En attente de lecture",
    held: "Limite gratuite atteinte",
    rejected: "Lecture impossible",
  },
  filter: {
    title: "Filtrer",
    activeLabel: "Filtrer, actifs : %{count}",
    active: "Filtres actifs",
    categories: "Catégories",
    period: "Période",
    periods: {
      thisMonth: "Ce mois-ci",
      lastMonth: "Mois dernier",
      thisYear: "Cette année",
      lastYear: "Année dernière",
    },
    from: "Du",
    to: "Au",
    fromDay: "Depuis le %{day}",
    toDay: "Jusqu’au %{day}",
    remove: "Retirer le filtre : %{name}",
    clear: "Effacer",
    show: {
      one: "Afficher %{count} dépense",
      other: "Afficher %{count} dépenses",
    },
  },
  selection: {
    start: "Sélectionner",
    end: "Quitter la sélection",
    count: {
      one: "%{count} sélectionnée",
      other: "%{count} sélectionnées",
    },
    selectAll: "Toutes",
    deselectAll: "Aucune",
  },
  changeCategory: {
    title: "Changer de catégorie",
    confirm: {
      one: "Modifier %{count} dépense",
      other: "Modifier %{count} dépenses",
    },
    draftsExcluded:
      "Les brouillons ne changent pas. Vous choisirez leur catégorie en les vérifiant.",
    done: "Catégorie modifiée",
  },
  delete: {
    title: {
      one: "Supprimer %{count} dépense ?",
      other: "Supprimer %{count} dépenses ?",
    },
    message: {
      one: "Son justificatif sera aussi supprimé. Cette action est définitive.",
      other: "Leurs justificatifs seront aussi supprimés. Cette action est définitive.",
    },
  },
  empty: {
    title: "Pas encore de dépenses",
    message: "Scannez votre premier justificatif, Plumslip remplit les détails.",
  },
  noMatch: {
    title: "Aucune dépense trouvée",
    message: "Vérifiez l’orthographe ou retirez des filtres.",
    clear: "Effacer recherche et filtres",
  },
};
