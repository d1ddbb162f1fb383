import type { backup as english } from "@/src/i18n/en/backup";

export const backup: typeof english = {
  title: "Sauvegarde et restauration",
  lastBackup: "Dernière sauvegarde",
  lastBackupOn: "Dernière sauvegarde : %{date}",
  noBackup: "Aucune sauvegarde",
  upToDate: "Aucune dépense ni facture ajoutée ou modifiée depuis.",
  noRecords: "Ce téléphone ne contient encore ni dépense ni facture.",
  changedCount: {
    one: "%{count} élément n’existe que sur ce téléphone.",
    other: "%{count} éléments n’existent que sur ce téléphone.",
  },
  reminder: "Pensez à sauvegarder",
  counts: {
    expenses: "Dépenses",
    receipts: "Justificatifs",
    invoices: "Factures",
    clients: "Clients",
  },
  create: {
    action: "Sauvegarder maintenant",
    fileName: "Sauvegarde Plumslip %{date}",
    adviceTitle: "Gardez-la hors de ce téléphone",
    advice:
      "La sauvegarde est un fichier ZIP avec toutes vos données et vos justificatifs. Elle n’a pas de mot de passe : rangez-la en lieu sûr.",
    progress: "Création de la sauvegarde",
    failed: "La sauvegarde a échoué. Vérifiez l’espace libre et réessayez.",
  },
  missingFiles: {
    one: "%{count} fichier manquait sur le téléphone : seules ses données sont sauvegardées.",
    other:
      "%{count} fichiers manquaient sur le téléphone : seules leurs données sont sauvegardées.",
  },
  restore: {
    action: "Restaurer une sauvegarde",
    help: "Voyez son contenu avant tout remplacement",
    checking: "Vérification de la sauvegarde",
    confirmTitle: "Restaurer la sauvegarde du %{date} ?",
    current: "Actuel",
    incoming: "Sauvegarde",
    replaces:
      "La sauvegarde remplace toutes les données de ce téléphone, catégories et profil d’entreprise compris. Votre formule, la langue et le verrouillage sont conservés.",
    lostCount: {
      one: "%{count} élément sera perdu",
      other: "%{count} éléments seront perdus",
    },
    lostHelp:
      "Ce téléphone contient des dépenses, factures ou modifications absentes de la sauvegarde.",
    confirm: "Remplacer et restaurer",
    progress: "Restauration de vos données",
    done: "Sauvegarde restaurée",
    failed: "La restauration a échoué et rien n’a changé. Vérifiez l’espace libre et réessayez.",
  },
  refusal: {
    title: "Rien n’a été restauré ni modifié",
    foreign:
      "Ce fichier n’est pas une sauvegarde Plumslip. Choisissez le ZIP créé par « Sauvegarder maintenant ».",
    damaged:
      "Cette sauvegarde est incomplète ou endommagée. Recopiez-la sur ce téléphone ou choisissez-en une autre.",
    newerVersion:
      "Cette sauvegarde vient d’une version plus récente de Plumslip. Mettez l’application à jour, puis réessayez.",
    unsafePath:
      "Cette archive contient un fichier qui pointe hors de son dossier et n’est pas sûre. Choisissez une autre sauvegarde.",
    tooLarge:
      "Décompressée, cette archive dépasse la limite de %{gigabytes} Go au total ou de %{megabytes} Mo de données.",
  },
  reset: {
    action: "Réinitialiser les données",
    help: "Effacer toutes les données et tous les justificatifs",
    title: "Effacer toutes les données ?",
    backUpFirst: "Sauvegarder d’abord",
    confirm: "Tout effacer",
    done: "Données effacées",
    continue: "Continuer",
    checkBackup: "Vérifiez que son fichier est bien enregistré hors de l’application.",
    message:
      "Vos dépenses, justificatifs, factures, clients, catégories et votre profil d’entreprise seront effacés, et les numéros de facture repartiront de 1. C’est irréversible. Votre formule est conservée.",
  },
  keepOpen: "Gardez Plumslip ouvert jusqu’à la fin.",
};
