/** What the speech stand-in dictates by default, for each language that it offers. */
export const SAMPLE_TRANSCRIPTS: Record<string, string> = {
  'en-US':
    'This is my red lentil soup. It serves four. You need two tablespoons of olive oil, one large onion, two, no sorry, three cloves of garlic, a cup and a half of red lentils and one liter of vegetable stock. Fry the onion and garlic for five minutes. Then add the lentils and the stock and simmer for 20 minutes. My grandmother made this every winter. Season with salt and serve.',
  'es-ES':
    'Tortilla de patatas para cuatro personas. Necesitas medio kilo de patatas, seis huevos, una cebolla y una pizca de sal. Fríe las patatas y la cebolla durante veinte minutos. Luego bate los huevos y mézclalo todo. Cuaja la tortilla tres minutos por cada lado.',
  'fr-FR':
    'Crêpes pour quatre personnes. Il faut 250 grammes de farine, quatre œufs et un demi-litre de lait. Mélangez la farine et les œufs, puis ajoutez le lait. Laissez reposer une heure. Faites cuire deux minutes de chaque côté.',
  'de-DE':
    'Kaiserschmarrn für zwei Personen. Du brauchst vier Eier, 125 Gramm Mehl, einen Viertelliter Milch und zwei Esslöffel Zucker. Alles verrühren und zehn Minuten ruhen lassen. Dann in Butter fünf Minuten backen.',
  'it-IT':
    'Cacio e pepe per due persone. Servono 200 grammi di spaghetti, 100 grammi di pecorino e un cucchiaino di pepe. Cuoci gli spaghetti per nove minuti. Poi mescola con il pecorino e il pepe.',
  'pt-BR':
    'Brigadeiro. Você precisa de uma lata de leite condensado, duas colheres de sopa de cacau e uma colher de sopa de manteiga. Cozinhe tudo por dez minutos. Depois deixe esfriar por uma hora.',
  'ja-JP':
    '味噌汁。水500ml、味噌30g、豆腐150g。水を沸かします。豆腐を入れて3分煮ます。味噌を溶かします。',
};
