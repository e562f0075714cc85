import type { WordList } from '../../lexicon/types';

export const nonFoods: WordList = `noël, pâques, réveillon, chandeleur, carnaval, ramadan, anniversaire,
  mariage, vacances, week end, printemps, automne, saison, soirée, journée, après midi, pluie,
  village, ville, pays, région, île, campagne, montagne, jardin, potager, chalet, cabane, plage,
  marché, souk, magasin, épicerie, restaurant, resto, bistrot, boulangerie, boucher, bureau,
  boulot, travail, école, cantine, fac, rue, placard, cours, atelier, équipe, kermesse,
  pique nique, cahier, carnet, fiche, page, vidéo, chaîne, message, vocal, mémo, liste, essai,
  test, idée, nom, histoire, problème, secret, argent, prix, budget, régime, médecin, sport, vie,
  gens, famille, ami, amie, monsieur, madame, élève, client, invité, visite, arbre, époque,
  occasion, tradition, souvenir, envie, faim, flemme, patience, début, entrée, repas, menu,
  version, mètre, soirs, dirham, franc, moment, spécialité, protéine, séance, camp, dose, mesure,
  baptême, communion, foire, vendange, récolte, chasse, pêcheur, chasseur, berger, paysan, alpage,
  refuge, vallée, port, bateau, coin, nord, sud, canton, province, frontière, hôpital, nounou,
  crèche, bébé, gamin, collègue, patron, chef, stagiaire, apprenti, abonné, auditeur, émission,
  épisode, commentaire, question, mot, calorie, muscu, match, trafic, route, voiture, voyage,
  guerre, enfance, siècle, longueur, largeur, façon, manière, faute, peur, concours, commande,
  service, panne, rhume, saint, sainte, lunch, louveteau, scout`;
