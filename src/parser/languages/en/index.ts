import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const english: LexiconSource = {
  syntax: {
    headPosition: 'last',
    hasCompoundNouns: false,
    hasCompoundNumbers: false,
    hasFinalInfinitives: false,
    adverbEnding: 'ly',
    narrativeEndings: [],
    gerundEnding: null,
  },
  grammar,
  nouns,
  nounInflection,
  adjectives,
  adjectiveInflection,
  foodGroups,
  verbs,
  measures,
  labels,
  recognitionHints: `teaspoon, tablespoon, grams, millilitres, ounces, pinch, sprig, clove, knob,
    flour, thyme, leek, cumin, coriander, turmeric, paprika, oregano, shallot, scallion, aubergine,
    courgette, zucchini, ghee, garam masala, tahini, miso, gochujang, harissa, passata, mascarpone,
    crème fraîche, Worcestershire sauce, baking soda, caster sugar, yolk, zest, sauté, simmer,
    whisk, knead, braise, blanch, deglaze, purée, marinate, preheat, sear, roux, dough`,
};
