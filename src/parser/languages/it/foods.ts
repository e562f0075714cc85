import type { LexiconSource } from '../../lexicon/types';

export const foodGroups: LexiconSource['foodGroups'] = {
  vegetables: {
    hypernyms: `verdura, ortaggio, odori, insalata`,
    members: `asparago, avocado, barbabietola, bietola, broccolo, broccoletto, carciofo, carciofino,
      cardo, carota, catalogna, cavolfiore, cavolo, cavoletto, cetriolo, cicoria, cima di rapa,
      fagiolino, finocchio, fiore di zucca, friarielli, indivia, insalata, lattuga, mais, melanzana,
      patata, peperone, pisello, pisellino, puntarelle, radicchio, rapa, ravanello, rucola, scarola,
      sedano, spinacio, spinacino, topinambur, valeriana, verza, zucca, zucchina, zucchino`,
  },
  tomatoes: {
    hypernyms: `pomodoro`,
    members: `pomodoro, pomodorino, ciliegino, datterino, passata, pelati, pomodori pelati`,
  },
  alliums: {
    hypernyms: `verdura, odori`,
    members: `aglio, cipolla, cipollina, cipollotto, porro, scalogno, zenzero`,
  },
  mushrooms: {
    hypernyms: `fungo`,
    members: `fungo, champignon, chiodino, finferlo, porcino, tartufo`,
  },
  fruit: {
    hypernyms: `frutta, agrume`,
    members: `albicocca, amarena, ananas, anguria, arancia, banana, cachi, canditi, cedro, ciliegia,
      cocco, dattero, fico, fragola, frutta, frutti di bosco, kiwi, lampone, lime, limone,
      mandarino, mango, mela, melagrana, melograno, melone, mirtillo, mora, pera, pesca, pompelmo,
      prugna, susina, uva, uva passa, uvetta`,
  },
  herbs: {
    hypernyms: `erba, aromi, erbe aromatiche`,
    members: `alloro, aneto, basilico, coriandolo, dragoncello, erba cipollina, erbe aromatiche,
      finocchietto, maggiorana, menta, mentuccia, origano, prezzemolo, rosmarino, salvia, timo,
      foglia/fogliolina di alloro/basilico/menta/salvia`,
  },
  spices: {
    hypernyms: `spezia`,
    members: `sale, sale grosso, pepe, anice, cannella, cardamomo, chiodo di garofano, cumino,
      curcuma, curry, ginepro, noce moscata, paprika, peperoncino, vaniglia, vanillina, zafferano,
      sale fino`,
  },
  meat: {
    hypernyms: `carne`,
    members: `carne, carne trita, abbacchio, agnello, anatra, bistecca, braciola, bresaola,
      cinghiale, coniglio, controfiletto, cotechino, faraona, fegatino, fesa, gallina, girello,
      guanciale, lardo, lonza, macinato, magatello, maiale, manzo, mortadella, nduja, ossobuco,
      ossibuchi, pancetta, pollo, prosciutto, salame, salsiccia, speck, tacchino, trippa, vitello,
      würstel`,
  },
  seafood: {
    hypernyms: `pesce, frutti di mare, mollusco`,
    members: `pesce, pesce spada, acciuga, alice, astice, baccalà, bottarga, branzino, calamaro,
      capasanta, capesante, cernia, cozza, frutti di mare, gambero, gamberetto, gamberone,
      mazzancolla, merluzzo, moscardino, nasello, orata, platessa, polpo, salmone, sarda, sardina,
      scampo, seppia, sgombro, sogliola, spigola, stoccafisso, tonno, totano, triglia, trota,
      vongola`,
  },
  eggs: {
    hypernyms: `tuorlo, albume`,
    members: `uovo, tuorlo, albume`,
  },
  dairy: {
    hypernyms: ``,
    members: `latte, latte di cocco, latticello, panna, yogurt, gelato`,
  },
  cheese: {
    hypernyms: `formaggio`,
    members: `formaggio, asiago, burrata, caciocavallo, caciotta, caprino, crescenza, emmental,
      feta, fiordilatte, fior di latte, fontina, gorgonzola, grana, mascarpone, mozzarella,
      parmigiano, pecorino, provola, provolone, ricotta, robiola, scamorza, stracchino,
      stracciatella, taleggio, montasio, castelmagno, toma, bitto, primo sale, sbrinz, formaggella,
      quartirolo, squacquerone`,
  },
  fats: {
    hypernyms: ``,
    members: `burro, margarina, olio, olio d'oliva, olio di oliva/semi, strutto`,
  },
  pulses: {
    hypernyms: `legume, fagiolo`,
    members: `borlotti, cannellini, cece, cicerchia, fagiolo, fava, lenticchia, soia, tofu`,
  },
  grains: {
    hypernyms: ``,
    members: `riso, avena, couscous, cous cous, farro, grano, miglio, orzo, polenta, quinoa, semola,
      semolino`,
  },
  pasta: {
    hypernyms: `pasta`,
    members: `pasta, bigoli, bucatini, cannelloni, conchiglie, ditali, ditalini, farfalle,
      fettuccine, fregola, fusilli, gnocchi, linguine, maccheroni, mezze maniche/penne, orecchiette,
      paccheri, pappardelle, pastina, penne, pennette, pici, pizzoccheri, ravioli, rigatoni,
      spaghetti, spaghettoni, tagliatelle, tagliolini, tonnarelli, tortellini, tortiglioni,
      trenette, trofie, tubetti, vermicelli, ziti`,
  },
  bread: {
    hypernyms: `pane, biscotto`,
    members: `pane, amaretto, biscotto, crostino, grissino, mollica, pancarré, panino,
      pan di spagna, piadina, savoiardo, pasta sfoglia/frolla/brisée/fillo, sfoglia, meringa`,
  },
  crumbs: {
    hypernyms: ``,
    members: `pangrattato, pan/pane grattato/grattugiato`,
  },
  baking: {
    hypernyms: ``,
    members: `farina, farina 0, farina doppio zero, amido, bicarbonato, colla di pesce,
      cremor tartaro, fecola, gelatina, lievito, lievito madre, lievito di birra, maizena, malto,
      pectina`,
  },
  sweeteners: {
    hypernyms: ``,
    members: `zucchero, zucchero a velo, confettura, marmellata, miele, sciroppo, cacao, cioccolato,
      gocce di cioccolato, nutella`,
  },
  nuts: {
    hypernyms: `frutta secca`,
    members: `anacardo, arachide, castagna, mandorla, nocciola, noce, pinolo, pistacchio, sesamo`,
  },
  condiments: {
    hypernyms: `salsa`,
    members: `aceto, besciamella, cappero, cetriolino, concentrato di pomodoro, ketchup, maionese,
      oliva, pesto, ragù, salsa di soia/pomodoro, senape, sottaceti, tabasco,
      sugo di pomodoro/carne`,
  },
  stock: {
    hypernyms: `brodo`,
    members: `brodo, dado, fumetto`,
  },
  drinks: {
    hypernyms: `vino, liquore`,
    members: `vino, alchermes, alcol, alcool, aperol, birra, brandy, caffè, campari, cognac,
      ghiaccio, gin, grappa, limoncello, liquore, marsala, prosecco, rum, spumante, tè, vermut,
      vin santo, vodka, merlot, barolo, chianti, lambrusco, seltz, acqua tonica`,
  },
};
