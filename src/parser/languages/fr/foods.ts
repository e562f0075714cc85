import type { LexiconSource } from '../../lexicon/types';

export const foodGroups: LexiconSource['foodGroups'] = {
  vegetables: {
    hypernyms: `légume, salade`,
    members: `artichaut, asperge, aubergine, avocat, betterave, blette, blé d'inde, brocoli,
      butternut, carotte, céleri, céleri rave, chicon, chou, chou fleur, choucroute, citrouille,
      concombre, courge, courgette, cresson, endive, épinard, fenouil, haricot vert, laitue, mâche,
      maïs, mesclun, navet, oseille, panais, patate, petit pois, poivron, pomme de terre,
      potimarron, potiron, pousse, radis, roquette, rutabaga, salade, salsifis, tomate,
      tomate cerise, topinambour`,
  },
  alliums: {
    hypernyms: `légume`,
    members: `ail, cébette, citronnelle, échalote, gingembre, oignon, poireau, blanc de poireau`,
  },
  mushrooms: {
    hypernyms: `champignon`,
    members: `champignon, cèpe, chanterelle, girolle, morille, pleurote, shiitake, truffe`,
  },
  fruit: {
    hypernyms: `fruit, agrume`,
    members: `abricot, ananas, banane, bleuet, canneberge, cassis, cerise, citron, citron vert,
      clémentine, coing, datte, figue, fraise, framboise, fruit rouge/confit, fruit de la passion,
      grenade, griotte, groseille, kiwi, lime, mandarine, mangue, melon, mirabelle, myrtille,
      nectarine, noix de coco, orange, pamplemousse, pastèque, pêche, poire, pomme, prune, pruneau,
      quetsche, raisin, rhubarbe`,
  },
  herbs: {
    hypernyms: `herbe, aromate`,
    members: `aneth, basilic, bouquet garni, cerfeuil, ciboulette, coriandre, estragon,
      fines herbes, herbes de provence, herbes salées, laurier, marjolaine, menthe, origan, persil,
      romarin, sarriette, sauge, thym, verveine, feuille de laurier/basilic/menthe/sauge`,
  },
  spices: {
    hypernyms: `épice`,
    members: `sel, gros sel, fleur de sel, poivre, poivre du moulin, anis, badiane, baie, cannelle,
      cardamome, cari, cayenne, clou de girofle, girofle, cumin, curcuma, curry, genièvre, muscade,
      noix de muscade, paprika, piment, piment de la jamaïque, quatre/cinq épices, ras el hanout,
      safran, vanille, gousse de vanille`,
  },
  meat: {
    hypernyms: `viande, volaille`,
    members: `viande, viande hachée, agneau, andouille, bacon, bavette, bœuf,
      bœuf/porc/veau/steak/agneau haché, boudin noir/blanc, caille, canard, chair à saucisse,
      chipolata, chorizo, coq, dinde, échine, entrecôte, filet mignon, foie gras, gésier, gigot,
      jambon, lapin, lard, lardon, macreuse, magret, merguez, mouton, os à moelle, paleron,
      pancetta, pintade, poitrine fumée, porc, poule, poulet, blanc de poulet/dinde, rôti, saucisse,
      saucisson, steak, veau, volaille, haché de bœuf/porc/veau, collier, tendron, jambonneau,
      travers, onglet, rumsteck, faux filet, boulette`,
  },
  seafood: {
    hypernyms: `poisson, fruits de mer`,
    members: `poisson, aiglefin, anchois, bar, cabillaud, calamar, calmar, colin, crabe, crevette,
      daurade, dorade, encornet, gambas, hareng, homard, huître, langoustine, lieu noir/jaune,
      lotte, maquereau, merlan, merlu, morue, palourde, pétoncle, poulpe, rouget, saint jacques,
      noix de saint jacques, sardine, saumon, seiche, sole, thon, truite, moules de bouchot`,
  },
  eggs: {
    hypernyms: `jaunes, blancs`,
    members: `œuf, jaune/blanc d'œuf`,
  },
  dairy: {
    hypernyms: ``,
    members: `lait, lait de coco, lait concentré/condensé/évaporé, babeurre, chantilly, crème,
      crème glacée/sure/fouettée, faisselle, glace, yaourt, yogourt, demi crème`,
  },
  cheese: {
    hypernyms: `fromage`,
    members: `fromage, beaufort, bleu, brie, camembert, cantal, cheddar, chèvre, comté, emmental,
      feta, gruyère, maroilles, mascarpone, mozzarella, munster, parmesan, raclette, reblochon,
      ricotta, roquefort, tomme`,
  },
  fats: {
    hypernyms: `matière grasse`,
    members: `beurre, huile, huile d'olive, graisse, margarine, saindoux`,
  },
  pulses: {
    hypernyms: ``,
    members: `fève, flageolet, gourgane, haricot, lentille, pois, pois chiche/cassé, soja, soya,
      tofu`,
  },
  grains: {
    hypernyms: ``,
    members: `riz, avoine, blé, boulgour, couscous, épeautre, gruau, orge, polenta, quinoa,
      sarrasin, seigle, semoule, tapioca`,
  },
  pasta: {
    hypernyms: `pâtes`,
    members: `pâtes, coquillette, fusilli, gnocchi, lasagne, linguine, macaroni, nouille, penne,
      raviole, spaghetti, tagliatelle, vermicelle`,
  },
  bread: {
    hypernyms: `pain, biscuit`,
    members: `pain, pain de mie, pain d'épices, baguette, biscotte, biscuit, biscuit à la cuillère,
      boudoir, brioche, chapelure, craquelin, croûton, spéculoos, tortilla, brick`,
  },
  pastry: {
    hypernyms: ``,
    members: `pâte brisée/feuilletée/sablée/filo/phyllo, pâte à pizza/tarte, abaisse`,
  },
  baking: {
    hypernyms: ``,
    members: `farine, agar agar, bicarbonate, colorant, fécule, gélatine, levain, levure, maïzena,
      pectine, poudre à pâte/lever, fleur d'oranger, eau de fleur d'oranger, eau de rose`,
  },
  sweeteners: {
    hypernyms: `sucre`,
    members: `sucre, sucre glace/semoule, sucre à glacer, cassonade, vergeoise, caramel, compote,
      confiture, guimauve, mélasse, miel, sirop, sirop d'érable, cacao, chocolat, chocolat au lait,
      pralin, sucre en poudre`,
  },
  nuts: {
    hypernyms: `fruits secs`,
    members: `amande, arachide, cacahuète, cajou, châtaigne, marron, noisette, noix, pacane, pignon,
      pistache, sésame, pavot, tournesol`,
  },
  condiments: {
    hypernyms: `sauce`,
    members: `béchamel, câpre, cornichon, harissa, ketchup, mayonnaise, moutarde, nuoc mâm, olive,
      pesto, raifort, sauce soja/soya/tomate/worcestershire/piquante, tabasco, tahini, tapenade,
      vinaigre, vinaigrette, concentré/coulis/pâte de tomate`,
  },
  stock: {
    hypernyms: `bouillon`,
    members: `bouillon, fumet, fond de veau/volaille`,
  },
  drinks: {
    hypernyms: `vin, alcool`,
    members: `vin, armagnac, bière, café, calvados, champagne, cidre, cognac, cointreau, glaçon,
      grand marnier, kirsch, liqueur, madère, muscadet, pastis, porto, rhum, riesling, thé, vodka,
      whisky, eau gazeuse/pétillante`,
  },
};
