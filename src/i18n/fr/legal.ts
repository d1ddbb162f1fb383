import type { legal as english } from "@/src/i18n/en/legal";

export const legal: typeof english = {
  title: "Informations légales",
  privacy: "Confidentialité",
  terms: "Conditions",
  records: {
    title: "Vos données restent chez vous",
    text: "Plumslip fonctionne sans compte. Dépenses, justificatifs, factures et clients sont stockés sur cet appareil, et nous n’en avons aucune copie. La sauvegarde de votre téléphone peut les inclure. Les fichiers exportés ou partagés vont là où vous les envoyez.",
  },
  scans: {
    title: "Ce qu’un scan envoie",
    text: "La photo ou le PDF est transmis chiffré à notre propre service de lecture sur Google Cloud, avec un identifiant d’installation aléatoire, la région de l’appareil et, pour Pro, la preuve d’achat de la boutique. La saisie manuelle n’envoie rien.",
  },
  retention: {
    title: "Les scans ne sont pas conservés",
    text: "Rien de cela n’est conservé, journalisé, utilisé pour l’entraînement ni confié à une IA tierce. Les journaux de Google Cloud notent l’heure et votre adresse IP.",
  },
  tracking: {
    title: "Aucun pistage",
    text: "Ni mesure d’audience ni régie publicitaire. La seule publicité est la nôtre, pour Pro. La boutique gère le paiement et votre téléphone vérifie votre visage ou empreinte ; Plumslip ne voit aucune de ces données.",
  },
  erasing: {
    title: "Effacer vos données",
    text: "La réinitialisation dans les Réglages efface vos données et fichiers de cet appareil. Les sauvegardes et fichiers partagés restent là où vous les avez mis.",
  },
  subscription: {
    title: "L’abonnement Pro",
    text: "Pro est facturé chaque mois ou chaque année sur votre compte App Store ou Google Play, au prix affiché avant l’achat. Il se renouvelle automatiquement sauf résiliation dans ce compte au moins 24 heures avant la fin de la période. Supprimer l’app ne le résilie pas. La boutique gère les remboursements.",
  },
  lapse: {
    title: "Quand Pro prend fin",
    text: "Les limites mensuelles gratuites s’appliquent de nouveau. Vous pouvez toujours consulter, modifier et sauvegarder tout ce que vous avez enregistré.",
  },
  accuracy: {
    title: "Vérifiez les montants",
    text: "La lecture automatique peut se tromper : vérifiez chaque justificatif avant de l’enregistrer. Plumslip ne donne aucun conseil fiscal ou juridique. Vous êtes responsable de vos factures, de vos déclarations et de la conservation des originaux exigés par la loi.",
  },
  backups: {
    title: "Gardez une sauvegarde",
    text: "Vos données vous appartiennent. Faute de copie, nous ne pouvons pas les récupérer si le téléphone est perdu ou effacé. Rien ici ne limite vos droits de consommateur.",
  },
};
