import type { VendorTerms } from "./vendorTerms";

export const fr: VendorTerms = {
  introduction: `
    à bientôt chez, à l'ordre de, bienvenue à, bienvenue au, bienvenue chez, d'avoir choisi,
    d'avoir magasiné chez, émise par, exploité par, titulaire du compte, vendu par, votre magasin`,
  sellerLabel: `
    commerçant, émetteur, expéditeur, fournisseur, prestataire, raison sociale, vendeur`,
  customerLabel: `
    à l'attention de, acheteur, adressé à, adresse de facturation, adresse de livraison,
    destinataire, facturé à, facturer à, livré à, madame, monsieur, mme, nom du client,
    titulaire du contrat, passager`,
  boilerplate: `
    à conserver, à emporter, addition, article, avoir, billet, caisse, caissier, carte bancaire,
    commande, copie client, copie du client, couverts, désignation, devis, duplicata, facture,
    horaires, justificatif, montant, note, numéro, paiement, prix, qté, quantité, reçu, relevé,
    sans contact, serveur, sur place, ticket client, ticket de caisse`,
  prose: `
    bientôt, bienvenue, bonjour, c'est, depuis, est, merci, nos, notre, nous, ouvert, pour, vos,
    votre, vous`,
  street: `
    av, bd, boul, bp, cedex, centre commercial, chemin, cours, faubourg, impasse, promenade, quai,
    rue, zac, zi`,
  venue: `
    aéroport, centre commercial, galerie marchande`,
  contact: `
    ape, courriel, n tva, naf, siren, siret, téléphone, tva intra`,
  imprint: `
    au capital, rcs, siège social, tous droits réservés`,
  descriptor: `
    atelier, boutique, chez, établissements, groupe, magasin, maison, société`,
  particles: `
    à, au, aux, de, des, du, en, et, la, le, les, sur`,
  accentedWords: `
    bière, brûlerie, café, château, côte, crème, crêpe, crêperie, délice, délices, dépanneur,
    école, église, épicerie, étoile, forêt, français, française, frère, frères, général, hôtel,
    hypermarché, île, lumière, marché, mère, montréal, opéra, pâtisserie, pêcheur, père, québec,
    république, rivière, rôtisserie, société, supermarché, théâtre, vallée`,
};
