import type { LexiconSource } from '../../lexicon/types';

export const foodGroups: LexiconSource['foodGroups'] = {
  vegetables: {
    hypernyms: `verdura, verdurita, hortaliza, vegetales`,
    members: `acelga, aguacate, palta, alcachofa, apio, arveja, batata, berenjena, berro, berza,
      betabel, boniato, brócoli, brote, calabacín, calabacita, calabaza, camote, canónigo, cardo,
      chayote, chícharo, chirivía, choclo, cogollo, col, coliflor, ejote, elote, endibia, escarola,
      espárrago, espinaca, flor de calabaza, grelo, guisante, hinojo, jícama, jitomate, judía verde,
      lechuga, lombarda, maíz, morrón, nabo, nopal, nopalito, papa, papita, patata, pepino,
      pimiento, piquillo, rábano, remolacha, repollo, rúcula, tirabeque, tomate, tomatillo,
      tomatito, verdolaga, yuca, zanahoria, zapallo, zapallito`,
  },
  alliums: {
    hypernyms: `verdura`,
    members: `ajo, ajito, ajete, cebolla, cebolleta, cebollita, chalota, echalote, jengibre, poro,
      puerro`,
  },
  chillies: {
    hypernyms: `chile`,
    members: `chile, chilito, ají, cayena, chipotle, guajillo, guindilla, habanero, jalapeño,
      morita, ñora, pasilla, piquín, rocoto, pimiento choricero`,
  },
  mushrooms: {
    hypernyms: `seta, hongo`,
    members: `seta, hongo, boletus, champiñón, huitlacoche, níscalo, portobello, trufa`,
  },
  fruit: {
    hypernyms: `fruta`,
    members: `fruta, albaricoque, arándano, banana, cereza, chabacano, ciruela, coco, dátil,
      durazno, frambuesa, fresa, fresón, frutilla, frutos rojos, granada, guayaba, higo, jamaica,
      kiwi, lima, limón, limoncito, mamey, mandarina, mango, manzana, maracuyá, melocotón, melón,
      membrillo, mora, naranja, orejón, papaya, pasa, pasita, pera, piña, plátano, pomelo, sandía,
      tamarindo, tejocote, toronja, uva, uva/ciruela pasa, zarzamora`,
  },
  herbs: {
    hypernyms: `hierba`,
    members: `albahaca, cebollino, cebollín, cilantro, eneldo, epazote, estragón, hierbabuena,
      yerbabuena, hierba, hierbas provenzales/aromáticas/finas, hierbas de olor, hoja santa, laurel,
      mejorana, menta, orégano, perejil, romero, salvia, tomillo,
      hoja/hojita de laurel/albahaca/menta/hierbabuena/salvia/epazote, culantro, huacatay, guasca,
      pápalo`,
  },
  spices: {
    hypernyms: `especia, condimento`,
    members: `sal, pimienta, achiote, anís, azafrán, canela, cardamomo, clavo, clavo de olor,
      colorante, comino, cúrcuma, curry, matalahúva, nuez moscada, páprika, pimentón, tajín,
      vainilla, ajo/cebolla/chile en polvo`,
  },
  meat: {
    hypernyms: `carne`,
    members: `carne, carne picada, aguja, arrachera, bacon, beicon, bistec, buey, butifarra,
      cabrito, callos, carrillada, carrillera, cecina, cerdo, chambarete, chicharrón, chistorra,
      chorizo, chuleta, codorniz, conejo, cordero, costilla, falda, gallina, jamón, jarrete, lacón,
      lomo, longaniza, maciza, morcilla, morcillo, paletilla, panceta, pato, pavo, pechuga, pollo,
      puerco, rabo, res, salchicha, salchichón, sobrasada, solomillo, ternera, tocino, peceto,
      matambre, asado de tira, nalga, bife, osobuco, redondo de ternera, secreto ibérico, espinazo,
      pernil, mondongo`,
  },
  seafood: {
    hypernyms: `pescado, marisco`,
    members: `pescado, marisco, almeja, anchoa, atún, bacalao, berberecho, besugo, bonito, boquerón,
      caballa, calamar, camarón, cangrejo, cazón, chipirón, cigala, corvina, gamba, gambón,
      huachinango, jaiba, langosta, langostino, lenguado, lubina, mejillón, merluza, mero, mojarra,
      ostión, pulpo, rape, robalo, salmón, sardina, sepia, surimi, tilapia, trucha, vieira, macha,
      choro, navaja, congrio`,
  },
  eggs: {
    hypernyms: `yema, clara`,
    members: `huevo, huevito, yema, clara`,
  },
  dairy: {
    hypernyms: ``,
    members: `leche, leche condensada/evaporada, leche de coco, lechera, nata, crema, media crema,
      yogur, yogurt, jocoque, cuajada, helado`,
  },
  cheese: {
    hypernyms: `queso`,
    members: `queso, queso crema, quesito, quesillo, cheddar, cotija, emmental, feta, gouda,
      mascarpone, mozzarella, panela, parmesano, requesón, ricota, roquefort`,
  },
  fats: {
    hypernyms: `grasa`,
    members: `aceite, aceitito, aceite de oliva, manteca, mantequilla, margarina`,
  },
  pulses: {
    hypernyms: `legumbre`,
    members: `alubia, fabe, frijol, frijolito, garbanzo, garrofón, haba, habichuela, judía, judión,
      lenteja, poroto, soja, soya, tofu`,
  },
  grains: {
    hypernyms: ``,
    members: `arroz, amaranto, avena, cebada, cuscús, granola, quinoa, sémola, trigo`,
  },
  pasta: {
    hypernyms: `pasta`,
    members: `pasta, canelón, codito, espagueti, fideo, lasaña, macarrón, ñoqui, tallarín`,
  },
  bread: {
    hypernyms: `pan`,
    members: `pan, baguette, bolillo, telera, picatoste, tortilla, tostada, totopo, nachos, galleta,
      bizcocho, soleta, hojaldre, oblea, masa quebrada/brisa/filo, regañás, calado, arepa,
      marraqueta`,
  },
  crumbs: {
    hypernyms: ``,
    members: `pan rallado/molido, panko`,
  },
  baking: {
    hypernyms: ``,
    members: `harina, almidón, fécula, maicena, maizena, bicarbonato, cremor tártaro, gelatina,
      grenetina, impulsor, levadura, masa madre, polvo de/para hornear, royal, agua de azahar`,
  },
  sweeteners: {
    hypernyms: ``,
    members: `azúcar, azúcar glas/glass, cajeta, caramelo, dulce de leche, edulcorante, melaza,
      mermelada, miel, piloncillo, sirope, cacao, cocoa, chocolate, turrón, malvavisco`,
  },
  nuts: {
    hypernyms: `frutos secos`,
    members: `ajonjolí, almendra, anacardo, avellana, cacahuate, cacahuete, castaña, chía,
      frutos secos, linaza, maní, nuez, pepita, piñón, pipa, pistache, pistacho, sésamo`,
  },
  condiments: {
    hypernyms: `salsa`,
    members: `aceituna, oliva, alcaparra, alioli, bechamel, cátsup, chimichurri, guacamole, kétchup,
      mayonesa, mole, mostaza, pepinillo, pesto, salsa, tabasco, tahini, tomate frito, vinagre,
      sillao, merkén`,
  },
  stock: {
    hypernyms: `caldo`,
    members: `caldo, consomé, fumet`,
  },
  drinks: {
    hypernyms: `vino, licor`,
    members: `vino, brandy, café, cava, cerveza, coñac, gaseosa, ginebra, hielo, jerez, licor,
      mezcal, moscatel, oporto, refresco, rompope, ron, sidra, té, tequila, vermut, whisky`,
  },
};
