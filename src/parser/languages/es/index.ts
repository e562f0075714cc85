import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const spanish: LexiconSource = {
  syntax: {
    headPosition: 'first',
    hasCompoundNouns: false,
    hasCompoundNumbers: false,
    hasFinalInfinitives: false,
    adverbEnding: 'mente',
    narrativeEndings: ['aba', 'aban', 'ábamos', 'aron', 'ieron', 'ando', 'iendo'],
    gerundEnding: 'ndo',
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
  recognitionHints: `cucharada, cucharadita, taza, gramos, mililitros, pizca, chorrito, ramita,
    diente de ajo, pimentón, azafrán, comino, cilantro, epazote, jitomate, chile guajillo, chipotle,
    piloncillo, maicena, levadura, azúcar glas, yemas, ralladura, rallado, sofreír, pochar, rehogar,
    acitronar, cocer, hervir, hornear, licuar, batir, amasar, salpimentar, baño maría`,
};
