import type { CategoryTerms } from "./categoryTerms";

export const fr: CategoryTerms = {
  Meals: {
    businesses: `
      alimentation, bistrot, boucherie, boulangerie, brasserie, buvette, cantine, comptoir,
      crêperie, dépanneur, épicerie, fournil, friterie, fromagerie, hypermarché, marché,
      pâtisserie, restauration, resto, rôtisserie, salon de thé, supermarché, taverne, traiteur`,
    purchases: `
      à emporter, agneau, badoit, baguette, beurre, bière, boeuf, boisson, café, canard, carafe,
      chocolat, cidre, couvert, crème, crêpe, croissant, déca, déjeuner, dîner, entrecôte, evian,
      formule, frites, fromage, galette, gâteau, glace, jambon, jus, kir, lait, légumes, menu,
      moules, oeuf, pain, perrier, pichet, plat, pomme, poulet, pourboire, pression, quiche,
      repas, salade, saumon, serveur, serveuse, soupe, sur place, tartare, tarte, thon, vin,
      vittel, yaourt`,
  },
  Travel: {
    businesses: `
      auberge de jeunesse, chambres d'hôtes, gîte, hôtel, hôtellerie, location de voitures,
      voyages`,
    purchases: `
      arrivée, bagage, billet électronique, carte d'embarquement, chambre, hébergement, nuit,
      nuitée, passager, séjour, taxe de séjour, vol`,
  },
  Transport: {
    businesses: `
      autoroute, chemins de fer, lavage auto, péage, station service, stationnement, transports`,
    purchases: `
      à composter, aller retour, aller simple, carburant, carnet de tickets, chauffeur, essence,
      gare de péage, gasoil, gazole, horodateur, métro, navigo, péage, pneu, pompe,
      prise en charge, sans plomb, sortie parking, stationnement, ter, tgv, titre de transport,
      trajet, vidange, voyageur`,
  },
  Office: {
    businesses: `
      fournitures de bureau, imprimerie, librairie, papeterie, reprographie`,
    purchases: `
      affranchissement, agrafeuse, cahier, cartes de visite, cartouche, classeur, colis, crayon,
      encre, enveloppe, fournitures, lettre recommandée, photocopie, ramette, stylo, surligneur,
      timbre`,
  },
  Software: {
    businesses: `
      hébergeur, logiciel`,
    purchases: `
      hébergement web, licence, logiciel, nom de domaine, renouvellement, serveur dédié,
      utilisateur`,
  },
  Utilities: {
    businesses: `
      électricité, service des eaux, télécom`,
    purchases: `
      acheminement, adsl, assainissement, box internet, compteur, eau potable, électricité,
      forfait mobile, gaz naturel, heures creuses, ligne mobile, point de livraison,
      puissance souscrite`,
  },
  Equipment: {
    businesses: `
      bricolage, électroménager, informatique, matériaux, meubles, outillage, quincaillerie`,
    purchases: `
      ampoule, appareil photo, casque, chargeur, clavier, disque dur, écouteurs, écran, étagère,
      imprimante, ordinateur, outil, perceuse, piles, souris, tournevis`,
  },
  Other: {
    businesses: `
      assurance, avocat, bijouterie, cinéma, coiffeur, coiffure, fleuriste, musée, opticien,
      parfumerie, pharmacie, pressing`,
    purchases: `
      chaussures, conseil, dentifrice, formation, honoraires, ordonnance, pantalon, prestation,
      publicité, shampooing`,
  },
};
