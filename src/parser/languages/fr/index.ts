import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const french: LexiconSource = {
  syntax: {
    headPosition: 'first',
    hasCompoundNouns: false,
    hasCompoundNumbers: false,
    hasFinalInfinitives: false,
    adverbEnding: 'ement',
    narrativeEndings: ['ait', 'aient'],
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
  recognitionHints: `cuillère à soupe, cuillère à café, cuillère à thé, grammes, centilitres,
    pincée, gousse d'ail, brin, noix de beurre, échalote, thym, laurier, bouquet garni, lardons,
    crème fraîche, cassonade, maïzena, levure chimique, gruyère, comté, pâte brisée,
    pâte feuilletée, jaunes d'œufs, zeste, émincer, faire revenir, déglacer, mijoter, fouetter,
    pétrir, enfourner, préchauffer, thermostat, bain-marie`,
};
