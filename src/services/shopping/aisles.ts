import { getFoodGroup } from '../../parser';
import type { ShoppingRow, ShoppingSection } from '../../types/shopping';
import { groupByKey } from '../../utils/groupByKey';

interface Aisle {
  title: string;
  /** Keys of the lexicons' `foodGroups`. */
  foodGroups: string[];
}

const PRODUCE: Aisle = {
  title: 'Fruit and vegetables',
  foodGroups: ['fruit', 'vegetables', 'tomatoes', 'alliums', 'chillies', 'mushrooms', 'herbs'],
};
const SPICES: Aisle = { title: 'Spices', foodGroups: ['spices'] };
const DRINKS: Aisle = { title: 'Drinks', foodGroups: ['drinks'] };
/** Holds every known food whose group no other aisle lists. */
const PANTRY: Aisle = { title: 'Pantry', foodGroups: [] };
const FROZEN: Aisle = { title: 'Frozen', foodGroups: [] };
const OTHER: Aisle = { title: 'Everything else', foodGroups: [] };

/** In display order. */
const AISLES: Aisle[] = [
  PRODUCE,
  { title: 'Bakery', foodGroups: ['bread'] },
  { title: 'Meat and fish', foodGroups: ['meat', 'poultry', 'seafood'] },
  {
    title: 'Dairy, eggs and chilled',
    foodGroups: ['dairy', 'creams', 'chilledCreams', 'cheese', 'eggs', 'pastry'],
  },
  PANTRY,
  SPICES,
  DRINKS,
  FROZEN,
  OTHER,
];

// These words move a food out of its group's aisle. Each pattern covers the six parsed languages.
const FROZEN_PATTERN = /frozen|ice cream|sorbet|congel|surgel|tiefk|helado|gelato|sorvete/i;
const DRIED_PATTERN = /\b(dried|sec[oa]s?\b|séch|getrocknet|secc[oah]|essiccat)/i;
const BUTTER_PATTERN = /butter|mantequilla|beurre|burro|manteiga|margarin/i;

function findAisle({ name, language, items }: ShoppingRow): Aisle {
  const foodGroup = getFoodGroup(name, language);
  if (FROZEN_PATTERN.test(name)) return FROZEN;
  if (foodGroup === null) return OTHER;

  const aisleGroup = foodGroup === 'fats' && BUTTER_PATTERN.test(name) ? 'dairy' : foodGroup;
  const aisle = AISLES.find(({ foodGroups }) => foodGroups.includes(aisleGroup)) ?? PANTRY;
  if (aisle === PRODUCE && DRIED_PATTERN.test(name)) {
    return foodGroup === 'herbs' ? SPICES : PANTRY;
  }
  const isCanned = items.every(({ unit }) => unit === 'can');
  return isCanned && aisle !== DRINKS ? PANTRY : aisle;
}

/** Groups `rows` by supermarket aisle, and omits empty aisles. */
export function groupRowsByAisle(rows: ShoppingRow[]): ShoppingSection[] {
  const rowsByAisle = groupByKey(rows, findAisle);
  return AISLES.flatMap((aisle) => {
    const aisleRows = rowsByAisle.get(aisle);
    return aisleRows ? [{ title: aisle.title, rows: aisleRows }] : [];
  });
}
