import type { CategoryTerms } from "./categoryTerms";

export const de: CategoryTerms = {
  Meals: {
    businesses: `
      alm, bäcker, bäckerei, backhaus, backstube, biergarten, biomarkt, bräu, brauerei, brauhaus,
      eiscafé, feinkost, fleischerei, gasthaus, gasthof, gastro, gastronomie, gaststätte,
      getränkemarkt, heuriger, hütte, imbiss, kaffeehaus, kantine, kneipe, konditorei,
      lebensmittel, metzgerei, ratskeller, rösterei, stube, stüberl, supermarkt, weingut, wirt,
      wirtshaus`,
    purchases: `
      abendessen, apfel, außer haus, banane, bedienung, bewirtung, bier, braten, bratwurst,
      brezel, brot, brötchen, döner, eier, fleisch, gemüse, getränke, hähnchen, helles, im haus,
      joghurt, kaffee, kartoffel, käse, kellner, knödel, kuchen, lachs, leergut, limonade, menü,
      milch, mineralwasser, mittagessen, nudeln, obst, pfand, pils, pommes, quark, radler,
      rotwein, saft, sahne, salat, schinken, schnaps, schnitzel, schokolade, schorle, sekt,
      semmel, spätzle, speisen, strudel, suppe, tee, tisch, tomate, torte, trinkgeld, wein,
      weißbier, weißwein, weizen, wurst`,
  },
  Travel: {
    businesses: `
      autovermietung, ferienwohnung, fluggesellschaft, gästehaus, jugendherberge, pension,
      reisebüro, reisen`,
    purchases: `
      abflug, abreise, anreise, aufenthalt, beherbergung, bordkarte, buchungscode, doppelzimmer,
      einzelzimmer, flug, flugnummer, flugschein, gepäck, kurtaxe, logis, mietwagen, nächte,
      ortstaxe, passagier, übernachtung, zimmer`,
  },
  Transport: {
    businesses: `
      autohaus, autohof, bahn, fernverkehr, fuhrpark, parkhaus, parkplatz, personenverkehr,
      tankstelle, taxibetrieb, taxiunternehmen, tiefgarage, verkehrsbetriebe,
      verkehrsgesellschaft, verkehrsverbund, waschstraße`,
    purchases: `
      ausfahrt, autowäsche, bahncard, benzin, bleifrei, einfahrt, einzelfahrt, einzelticket,
      entwertet, fahrausweis, fahrkarte, fahrpreis, fahrschein, fahrt, fahrten, gleis, hinfahrt,
      kraftstoff, ladevorgang, maut, monatskarte, parkdauer, parkgebühr, parkschein, parkzeit,
      preisstufe, reifen, rückfahrt, säule, sitzplatz, stadtfahrt, super e, super plus,
      tageskarte, tankbeleg, vignette, zapfsäule`,
  },
  Office: {
    businesses: `
      buchhandlung, bürobedarf, copyshop, druckerei, papeterie, postfiliale, schreibwaren`,
    purchases: `
      bleistift, briefmarke, briefumschlag, büromaterial, druckerpatrone, einschreiben, etiketten,
      fachbuch, hefter, kopien, kopierpapier, kugelschreiber, notizbuch, ordner, päckchen, papier,
      porto, textmarker, tinte, umschläge, visitenkarten`,
  },
  Software: {
    businesses: `
      rechenzentrum, softwarehaus`,
    purchases: `
      abo, benutzer, ip adresse, jahreslizenz, lizenz, nutzerlizenz, server, speicherplatz,
      webhosting, webserver, webspace`,
  },
  Utilities: {
    businesses: `
      elektrizitätswerk, energie, energieversorgung, stadtwerke, telekommunikation,
      wasserbetriebe, wasserwerke`,
    purchases: `
      abschlag, abwasser, arbeitspreis, datenvolumen, dsl, erdgas, fernwärme, festnetz, glasfaser,
      grundgebühr, lieferstelle, mobilfunk, netzentgelt, ökostrom, rufnummer, strom, trinkwasser,
      verbrauchsstelle, zählernummer, zählerstand`,
  },
  Equipment: {
    businesses: `
      baumarkt, baustoffe, eisenwaren, elektro, elektronik, möbel, möbelhaus, werkzeuge`,
    purchases: `
      akku, bildschirm, bohrer, bürostuhl, drucker, dübel, festplatte, kabel, kamera, kopfhörer,
      ladegerät, lautsprecher, leuchte, maus, netzteil, objektiv, regal, schraube, schreibtisch,
      tastatur, werkzeug, zange`,
  },
  Other: {
    businesses: `
      apotheke, blumen, drogerie, friseur, kanzlei, kino, modehaus, optik, parfümerie,
      physiotherapie, praxis, rechtsanwalt, reinigung, schuhe, steuerberater, versicherung`,
    purchases: `
      beratung, dienstleistung, duschgel, eintritt, hemd, honorar, hose, jacke, rezept, spende,
      tabletten, werbung, zahnpasta, zeitschrift`,
  },
};
