import type { paywall as english } from "@/src/i18n/en/paywall";

export const paywall: typeof english = {
  title: "Plumslip Pro",
  pitch: {
    overline: "Allez plus loin",
    title: "Votre compta, sans limites",
    message:
      "L’offre gratuite comprend %{scans} scans, %{exports} exports et %{invoices} factures par mois.",
  },
  limit: {
    overline: "Limite mensuelle",
    scans: "Vous avez utilisé vos %{limit} scans gratuits",
    exports: "Vous avez utilisé vos %{limit} exports gratuits",
    invoices: "Vous avez utilisé vos %{limit} factures gratuites",
    reset: "Le compteur repart à zéro le %{date}.",
  },
  benefits: {
    scans: "Scans illimités",
    priority: "Traitement prioritaire",
    documents: "Exports Excel et factures illimités",
    noAds: "Sans publicité",
  },
  choosePlan: "Formule",
  yearly: {
    name: "Annuel",
    billing: "Facturé chaque année",
    terms:
      "%{price} par an. Renouvellement automatique jusqu’à résiliation dans votre compte de la boutique.",
  },
  monthly: {
    name: "Mensuel",
    billing: "Facturé chaque mois",
    terms:
      "%{price} par mois. Renouvellement automatique jusqu’à résiliation dans votre compte de la boutique.",
  },
  saving: "−%{percent} %",
  subscribe: "S’abonner",
  plansUnavailable: {
    title: "La boutique est injoignable",
    message: "Vérifiez votre connexion pour voir les prix.",
  },
  restore: "Restaurer l’achat",
  manage: "Gérer l’abonnement",
  outcome: {
    purchased: "Bienvenue dans Pro",
    cancelled: "Achat annulé. Rien n’a été débité.",
    pending: "Votre paiement est en attente. Pro s’activera dès sa confirmation par la boutique.",
    failed: "La boutique n’a pas pu finaliser l’achat. Réessayez.",
    unreachable: "La boutique est injoignable. Vérifiez votre connexion et réessayez.",
    restored: "Pro a été restauré",
    notFound: "Ce compte de la boutique n’a aucun abonnement actif.",
  },
  ad: {
    label: "Publicité",
    message: "Scans, exports et factures illimités, sans publicité.",
  },
};
