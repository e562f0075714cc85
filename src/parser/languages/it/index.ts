import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const italian: LexiconSource = {
  syntax: {
    headPosition: 'first',
    hasCompoundNouns: false,
    hasCompoundNumbers: true,
    hasFinalInfinitives: false,
    adverbEnding: 'mente',
    narrativeEndings: ['ava', 'avano', 'eva', 'evano', 'avamo', 'ando', 'endo'],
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
  recognitionHints: `cucchiaio, cucchiaino, grammi, etto, etti, millilitri, pizzico,
    spicchio d'aglio, rametto, bustina, quanto basta, olio extravergine, farina 00,
    lievito di birra, fecola, guanciale, pecorino, parmigiano, mascarpone, passata, scalogno,
    tuorli, albumi, scorza, besciamella, soffriggere, rosolare, sfumare, mantecare, sobbollire,
    impastare, lievitare, infornare, bagnomaria`,
};
