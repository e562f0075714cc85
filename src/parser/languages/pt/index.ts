import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const portuguese: LexiconSource = {
  syntax: {
    headPosition: 'first',
    hasCompoundNouns: false,
    hasCompoundNumbers: false,
    hasFinalInfinitives: false,
    adverbEnding: 'mente',
    narrativeEndings: ['ou', 'ava', 'avam', 'aram', 'eram', 'ando', 'endo'],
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
  recognitionHints: `colher de sopa, colher de chá, xícara, chávena, gramas, mililitros, decilitros,
    pitada, dente de alho, fio de azeite, quanto baste, farinha de trigo, fubá, polvilho, fermento,
    leite condensado, creme de leite, natas, requeijão, cheiro-verde, coentros, colorau, louro,
    chouriço, bacalhau, gemas, claras em neve, raspas, refogar, alourar, untar, sovar, polvilhar,
    preaquecer, banho-maria`,
};
