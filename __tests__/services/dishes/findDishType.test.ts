import { findDishType } from '../../../src/services/dishes/findDishType';

it.each([
  ['Chicken soup', 'en-US', 'soup'],
  ['Carrot cake', 'en', 'cake'],
  ['Fish tacos', 'en', 'taco'],
  ['Sopa de pollo', 'es-MX', 'soup'],
  ['Bœuf bourguignon', 'fr-FR', 'stew'],
  ['Hähnchen-Curry', 'de-DE', 'stew'],
  ['Insalata di tonno', 'it-IT', 'salad'],
  ['Arroz de pato', 'pt-PT', 'rice'],
])('ranks the form of the dish above its ingredient in "%s"', (title, language, expected) => {
  expect(findDishType(title, language)).toBe(expected);
});

it.each([
  ['Pasta salad', 'en', 'salad'],
  ['Salade de pâtes', 'fr', 'salad'],
  ['Bolo de bolacha', 'pt', 'cake'],
])('selects the head noun of the two forms in "%s"', (title, language, expected) => {
  expect(findDishType(title, language)).toBe(expected);
});

it.each([
  ['Lemon chicken thighs', 'en', 'poultry'],
  ['Beef and broccoli', 'en', 'meat'],
  ['Filets de perche', 'fr', 'fish'],
])('falls back to the main ingredient of "%s"', (title, language, expected) => {
  expect(findDishType(title, language)).toBe(expected);
});

it.each([
  ['Cucumber sandwiches', 'en', 'sandwich'],
  ['Galletas de avena', 'es', 'biscuits'],
  ['Petits gâteaux', 'fr', 'cake'],
  ['Palatschinken', 'de', 'pancakes'],
])('matches the plural in "%s"', (title, language, expected) => {
  expect(findDishType(title, language)).toBe(expected);
});

it.each([
  ['Linsensuppe', 'soup'],
  ['Apfelkuchen', 'cake'],
  ['Apfelpfannkuchen', 'pancakes'],
  ['Tomatenreis', 'rice'],
  ['Kokosmilchreis', 'dessert'],
])('matches the longest suffix of the German compound "%s"', (title, expected) => {
  expect(findDishType(title, 'de')).toBe(expected);
});

it.each([
  ['Thai fish cakes', 'en', 'fish'],
  ['Shepherd’s pie', 'en', 'casserole'],
  ['Arroz con leche', 'es', 'dessert'],
  ['Pot au feu', 'fr', 'stew'],
  ['Pot-au-feu', 'fr', 'stew'],
  ['Zuppa inglese', 'it', 'dessert'],
])('prefers the phrase to its words in "%s"', (title, language, expected) => {
  expect(findDishType(title, language)).toBe(expected);
});

it.each([
  ['Salmon with potato salad', 'en'],
  ['Lachs auf Bandnudeln', 'de'],
  ['Merluza con ensalada', 'es'],
])('ignores the side dish in "%s"', (title, language) => {
  expect(findDishType(title, language)).toBe('fish');
});

it('does not read part of a hyphenated word as a preposition', () => {
  expect(findDishType('Bone-in pork chops', 'en')).toBe('meat');
});

it('ignores case, accents, digits, symbols and text in parentheses', () => {
  expect(findDishType('🍞 PAO caseiro #2 (para sopa)', 'pt')).toBe('bread');
});

it('reads a word in the language of the recipe', () => {
  expect(findDishType('Torta', 'it')).toBe('cake');
  expect(findDishType('Torta', 'pt')).toBe('pie');
});

it.each([
  ['part of a word', 'Pierogi', 'en'],
  ['the start of a compound', 'Currywurst', 'de'],
  ['a modifier', 'Jam doughnuts', 'en'],
  ['a place name', 'Salzburger Nockerl', 'de'],
  ['a misleading form', 'Crab cakes', 'en'],
  ['a form without a dish type', 'Chicken dumplings', 'en'],
  ['a meat substitute', 'Veganes Schnitzel', 'de'],
  ['an unsupported language', 'Pasta jajeczna', 'pl'],
  ['an empty title', '', 'en'],
])('returns null for %s', (_description, title, language) => {
  expect(findDishType(title, language)).toBeNull();
});

it('keeps the form of a meatless dish', () => {
  expect(findDishType('Tofu curry', 'en')).toBe('stew');
});
