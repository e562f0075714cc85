import type { LexiconSource } from '../../lexicon/types';

/** A compound that ends in a listed food needs no entry of its own. */
export const foodGroups: LexiconSource['foodGroups'] = {
  vegetables: {
    hypernyms: `gemüse, salat, kraut, kohl`,
    members: `artischocke, aubergine, avocado, bete, beete, brokkoli, chicorée, endivie, erdapfel,
      fenchel, fisole, gemüse, gurke, gurkerl, hokkaido, karfiol, karotte, kartoffel, kohl,
      blumenkohl, rotkohl, weißkohl, kohlrabi, kraut, sauerkraut, kürbis, mais, mangold, melanzani,
      möhre, paprika, paprikaschote, paradeiser, pastinake, radicchio, radieschen, rettich, rübe,
      rucola, salat, schwarzwurzel, sellerie, spargel, spinat, sprosse, suppengrün, tomate, wirsing,
      wurzel, wurzelwerk, zucchini, zuckerschote, chili, chilischote, peperoni, pfefferoni, rüebli,
      härdöpfel, randen, kabis, nüsslisalat, letscho, zucchetti, topinambur, pak choi, romanesco,
      portulak, rapunzel, rahnen, kukuruz, süßkartoffel, okra, federkohl, wirz, krautstiel`,
  },
  alliums: {
    hypernyms: `gemüse`,
    members: `zwiebel, schalotte, knoblauch, knofel, lauch, porree, ingwer, kren, meerrettich,
      zitronengras`,
  },
  mushrooms: {
    hypernyms: `pilz, schwammerl`,
    members: `pilz, champignon, pfifferling, schwammerl, seitling, morchel, trüffel`,
  },
  fruit: {
    hypernyms: `obst, frucht, früchte, früchten, beere`,
    members: `ananas, apfel, aprikose, banane, beere, birne, cranberry, dattel, feige,
      holunderblüte, kirsche, kiwi, korinthe, limette, mandarine, mango, marille, melone, mirabelle,
      nektarine, orange, orangeat, pfirsich, pflaume, quitte, rhabarber, ribisel, rosine,
      schattenmorelle, sultanine, traube, weichsel, zitronat, zitrone, zwetschge, zwetschke,
      holunder, holler, holunderblütendolde, hagebutte, sanddorn, schlehe, kaki, papaya, maracuja,
      grapefruit, clementine, boskop, boskoop, elstar, weinbeere`,
  },
  herbs: {
    hypernyms: `kräuter`,
    members: `kräuter, bärlauch, basilikum, beifuß, bohnenkraut, borretsch, dill, estragon, kerbel,
      koriander, kresse, liebstöckel, lorbeer, majoran, melisse, minze, oregano, petersil,
      petersilie, rosmarin, salbei, sauerampfer, schnittlauch, thymian, kräuter der provence,
      peterli, waldmeister, pimpinelle, brennnessel, löwenzahn`,
  },
  spices: {
    hypernyms: `gewürz`,
    members: `salz, pfeffer, anis, curry, garam masala, kardamom, kümmel, kreuzkümmel, kurkuma,
      muskat, muskatnuss, nelke, paprikapulver, piment, safran, vanille, wacholder, wacholderbeere,
      zimt, kala namak, macis, sumach, bockshornklee, tonkabohne, ras el hanout`,
  },
  meat: {
    hypernyms: `fleisch`,
    members: `fleisch, bacon, beinscheibe, cabanossi, chorizo, ente, faschiertes, faschierte,
      faschierten, frankfurter, gans, gehacktes, hack, hackfleisch, hähnchen, haxe, hendl, hirsch,
      huhn, kalb, kaninchen, kasseler, kassler, kotelett, lamm, leber, leberkäse, lende, lyoner,
      mett, mettenden, nacken, pute, reh, rind, rippchen, roulade, salami, schinken, schnitzel,
      schopf, schwein, schweinebauch, speck, steak, tafelspitz, wurst, würstchen, würstel,
      hähnchenbrust, hühnerbrust, putenbrust, schweinefilet, hähnchenbrustfilet, rindergulasch,
      cervelat, landjäger, krakauer, debreziner, knacker, pinkel, brät, schwarte, gulaschfleisch,
      wildschwein, hase, wachtel, poulet, gockel, stelze, karree, beiried, lungenbraten,
      bauchfleisch, eisbein, suppenfleisch, markknochen, würstle, würstli`,
  },
  seafood: {
    hypernyms: `fisch`,
    members: `fisch, barsch, dorade, dorsch, forelle, garnele, hering, kabeljau, karpfen, krabbe,
      lachs, makrele, matjes, muschel, saibling, sardelle, sardine, scampi, scholle, shrimp, zander,
      hecht, felchen, egli, renke, wels, aal, heilbutt, seezunge, sprotte, rollmops, hummer,
      calamari`,
  },
  eggs: {
    hypernyms: `eigelb, eiweiß, dotter, eidotter, eiklar, spiegelei, eischnee`,
    members: `ei, eigelb, eiweiß, dotter, eidotter, eiklar`,
  },
  dairy: {
    hypernyms: ``,
    members: `milch, buttermilch, kokosmilch, crème/creme fraîche, joghurt, jogurt, kefir, obers,
      quark, rahm, sahne, schmand, skyr, topfen, vanilleeis, speiseeis, eiscreme`,
  },
  cheese: {
    hypernyms: `käse`,
    members: `käse, appenzeller, camembert, cheddar, edamer, emmentaler, feta, gorgonzola, gouda,
      gruyère, halloumi, mascarpone, mozzarella, parmesan, pecorino, ricotta, greyerzer, sbrinz,
      vacherin, tilsiter, harzer, graukäse`,
  },
  fats: {
    hypernyms: `fett`,
    members: `butter, fett, ghee, margarine, öl, schmalz`,
  },
  pulses: {
    hypernyms: `hülsenfrüchte`,
    members: `bohne, erbse, kichererbse, linse, tofu`,
  },
  grains: {
    hypernyms: ``,
    members: `reis, buchweizen, bulgur, cornflakes, couscous, dinkel, graupe, grieß, grünkern,
      haferflocke, hirse, polenta, quinoa, rollgerste`,
  },
  pasta: {
    hypernyms: `nudel, pasta, teigwaren`,
    members: `nudel, pasta, fleckerl, fusilli, gnocchi, hörnchen, makkaroni, penne, rigatoni,
      spaghetti, spätzle, tagliatelle, tortellini, knödel, klöße, klößen, pommes`,
  },
  bread: {
    hypernyms: `brot`,
    members: `brot, baguette, biskotte, biskuit, breze, brezel, brezn, brösel, brötchen, ciabatta,
      croûton, keks, lebkuchen, oblate, paniermehl, semmel, toast, tortilla, weckerl, zwieback,
      blätterteig, strudelteig, printe, pumpernickel, knäckebrot, spekulatius, amarettini,
      laugenstange, wrap`,
  },
  baking: {
    hypernyms: ``,
    members: `mehl, backpulver, gelatine, germ, hefe, maizena, natron, sahnesteif, sauerteig,
      soßenbinder, stärke, tortenguss, vanille, zitronensäure, pottasche, hirschhornsalz, agar agar,
      pektin, krokant, schrot, kleie, lauge, malz, vanillezucker, vanillinzucker`,
  },
  sweeteners: {
    hypernyms: ``,
    members: `zucker, puderzucker, staubzucker, dicksaft, gelee, honig, kandis, konfitüre,
      marmelade, marzipan, powidl, sirup, kakao, kuvertüre, nougat, schokolade, apfelmus, kompott,
      röster`,
  },
  nuts: {
    hypernyms: `nuss`,
    members: `nuss, cashew, kastanie, mandel, marone, maroni, mohn, pistazie, sesam`,
  },
  condiments: {
    hypernyms: ``,
    members: `essig, ajvar, balsamico, cornichon, kaper, ketchup, mayonnaise, mayo, olive, pesto,
      remoulade, sambal oelek, senf, sojasauce, sojasoße, tabasco, tahini, tomatenmark, maggi`,
  },
  stock: {
    hypernyms: `brühe, suppe`,
    members: `brühe, bouillon, fond, rindsuppe, gemüsesuppe, hühnersuppe`,
  },
  drinks: {
    hypernyms: `wein`,
    members: `wein, amaretto, bier, brand, cognac, espresso, kaffee, kirschwasser, likör,
      mineralwasser, most, riesling, rum, schnaps, sekt, sherry, sprudel, tee, wodka, eiswürfel,
      kirsch, cola, fendant, obstler, prosecco, portwein, madeira, calvados, whisky, gin, aperol,
      limonade`,
  },
};
