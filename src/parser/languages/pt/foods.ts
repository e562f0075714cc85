import type { LexiconSource } from '../../lexicon/types';

export const foodGroups: LexiconSource['foodGroups'] = {
  vegetables: {
    hypernyms: `legume, verdura, vegetais, hortaliça`,
    members: `abacate, abóbora, abobrinha, acelga, agrião, aipim, aipo, alcachofra, alface, aspargo,
      batata, batatinha, berinjela, beringela, beterraba, brócolis, brócolo, cenoura, chuchu,
      courgette, curgete, couve, couve flor, ervilha, escarola, espargo, espinafre, grelo, inhame,
      jiló, macaxeira, mandioca, mandioquinha, maxixe, milho, moranga, nabiça, nabo, palmito,
      pepino, pimentão, pimento, quiabo, rabanete, repolho, rúcula, salsão, tomate, tomatinho,
      vagem, feijão verde, chicória, jambu, taioba, almeirão, ora pro nóbis, pequi, cabotiá, espiga,
      seleta, cará, bertalha, beldroega, couve de bruxelas, endívia, funcho, aspargos, broto,
      rebento, cherovia, batata doce/baroa`,
  },
  alliums: {
    hypernyms: `legume`,
    members: `alho, alho francês/poró/porro, cebola, chalota, gengibre`,
  },
  mushrooms: {
    hypernyms: `cogumelo`,
    members: `cogumelo, champignon, shimeji, shiitake`,
  },
  fruit: {
    hypernyms: `fruta`,
    members: `abacaxi, açaí, acerola, alperce, ameixa, amora, ananás, banana, caju, cereja, coco,
      coco ralado, damasco, figo, framboesa, fruta, frutos vermelhos, goiaba, kiwi, laranja, lima,
      limão, maçã, mamão, manga, maracujá, marmelo, melancia, melão, mirtilo, morango, passas,
      uva passa, pera, pêra, pêssego, sultana, tâmara, tangerina, uva, cupuaçu, graviola,
      jabuticaba, jaca, pitanga, cajá, umbu, caqui, dióspiro, nêspera, romã, toranja, mexerica,
      bergamota, ginja, carambola, chila, gila`,
  },
  herbs: {
    hypernyms: `erva`,
    members: `alecrim, cebolinha, cebolinho, cheiro verde, coentro, endro, ervas finas/aromáticas,
      estragão, hortelã, louro, manjericão, manjerona, orégano, orégão, poejo, salsa, salsinha,
      sálvia, tomilho, folha/folhinha de louro/manjericão/hortelã/sálvia, segurelha,
      capim santo/limão, erva cidreira, lúcia lima`,
  },
  spices: {
    hypernyms: `especiaria, tempero`,
    members: `sal, flor de sal, pimenta, pimenta do reino, açafrão, anis, baunilha, canela,
      cardamomo, caril, colorau, cominho, cravinho, cravo, cravo da índia, cúrcuma, curry,
      erva doce, noz moscada, páprica, pimentão doce`,
  },
  chillies: {
    hypernyms: ``,
    members: `malagueta, piripíri, piri piri, pimenta dedo de moça,
      pimenta malagueta/biquinho/calabresa, pimenta de cheiro, jindungo, gindungo`,
  },
  meat: {
    hypernyms: `carne, enchido`,
    members: `carne, carne picada, acém, alcatra, alheira, bacon, bife, bisteca, borrego, cabrito,
      calabresa, charque, chouriça, chouriço, coelho, contrafilé, cordeiro, costela, costeleta,
      costelinha, coxão mole/duro, entrecosto, entremeada, farinheira, febra, fiambre, filé mignon,
      fraldinha, frango, galinha, linguiça, lombo, maminha, morcela, mortadela, músculo, novilho,
      paio, patinho, pato, pernil, peru, picanha, porco, presunto, rabada, salame, salsicha,
      torresmo, toucinho, vaca, vitela, cabra, leitão, codorna, codorniz, perdiz, javali, tender,
      chester, orelha, chispe, pé de porco, bucho, moela, cupim, lagarto, jabá, carne seca,
      carne de sol, salpicão de porco, chambão, rojão, secretos`,
  },
  seafood: {
    hypernyms: `peixe, marisco`,
    members: `peixe, marisco, amêijoa, anchova, atum, bacalhau, badejo, berbigão, cação, camarão,
      caranguejo, carapau, cavala, choco, corvina, gamba, lagosta, linguado, lula, merluza,
      mexilhão, pescada, polvo, raia, robalo, salmão, sardinha, siri, tamboril, tilápia, truta,
      douradas, faneca, garoupa, cherne, safio, pargo, pintado, tambaqui, pirarucu, sapateira,
      lagostim, lingueirão, conquilha, lapa, percebe, ostra, vieira, sururu, pota, espadarte,
      peixe espada, robalinho, tainha, traíra, surubim, tucunaré`,
  },
  eggs: {
    hypernyms: `gema, clara`,
    members: `ovo, gema, clara`,
  },
  dairy: {
    hypernyms: ``,
    members: `leite, leite condensado, leite de coco, leite em pó, iogurte, chantilly, chantili,
      sorvete`,
  },
  creams: {
    hypernyms: ``,
    members: `creme de leite, nata`,
  },
  cheese: {
    hypernyms: `queijo`,
    members: `queijo, catupiry, cheddar, cream cheese, gorgonzola, mascarpone, mozarela, mozzarella,
      muçarela, mussarela, parmesão, provolone, requeijão, ricota, queijo creme/prato`,
  },
  fats: {
    hypernyms: `gordura`,
    members: `azeite, azeite de dendê, dendê, banha, manteiga, margarina, óleo`,
  },
  pulses: {
    hypernyms: ``,
    members: `fava, feijão, grão, grão de bico, lentilha, soja, tofu, tremoço`,
  },
  grains: {
    hypernyms: ``,
    members: `arroz, aveia, canjica, cuscuz, flocão, granola, quinoa, sagu, sêmola, tapioca, goma,
      trigo, farofa, funge, angu, polenta, pirão, centeio, cevada, canjiquinha, quirera, xerém,
      painço, bulgur`,
  },
  pasta: {
    hypernyms: `massa, macarrão`,
    members: `macarrão, massa, aletria, cotovelinhos, espaguete, esparguete, fusilli, penne,
      talharim`,
  },
  bread: {
    hypernyms: `pão`,
    members: `pão, pãozinho, baguete, biscoito, bolacha, broa, carcaça, torrada, tosta,
      massa folhada/quebrada, cacete, papo seco, bisnaguinha, tortilha, suspiro,
      palitos de champanhe`,
  },
  crumbs: {
    hypernyms: ``,
    members: `pão ralado, farinha de rosca, panko`,
  },
  baking: {
    hypernyms: ``,
    members: `farinha, amido, bicarbonato, corante, fécula, fermento, fubá, gelatina, maisena,
      maizena, polvilho, levedura, cremor de tártaro, emulsificante, goma xantana, massa mãe`,
  },
  sweeteners: {
    hypernyms: ``,
    members: `açúcar, açúcar em pó, açúcar de confeiteiro, adoçante, caramelo, doce de leite,
      geleia, goiabada, marmelada, mel, melado, rapadura, achocolatado, cacau, chocolate, granulado,
      chocolate granulado, glucose, glicose, xarope, compota`,
  },
  nuts: {
    hypernyms: `frutos secos`,
    members: `amêndoa, amendoim, avelã, castanha, castanha do pará, chia, gergelim, linhaça, noz,
      pinhão, pistache, pistácio, sésamo`,
  },
  condiments: {
    hypernyms: `molho`,
    members: `alcaparra, azeitona, bechamel, catchup, ketchup, maionese, massa de pimentão,
      molho inglês/branco, molho de tomate/soja/pimenta, extrato/polpa de tomate, mostarda, picles,
      pickles, shoyu, vinagre, tucupi, tahine, missô, molho shoyu/barbecue, pesto`,
  },
  stock: {
    hypernyms: ``,
    members: `caldo`,
  },
  drinks: {
    hypernyms: `vinho`,
    members: `vinho, vinho do porto, aguardente, brandy, cachaça, café, cerveja, chá, conhaque,
      espumante, gelo, guaraná, licor, moscatel, pinga, rum, vodca, whisky,
      bebida de amêndoa/aveia/soja/arroz, champanhe, vinho da madeira, martini, gim, refrigerante`,
  },
};
