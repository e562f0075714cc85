import type { LexiconSource } from '../../lexicon/types';
import { foodGroups } from './foods';
import { grammar } from './grammar';
import { labels, measures } from './measures';
import { adjectiveInflection, adjectives, nounInflection, nouns, verbs } from './vocabulary';

export const german: LexiconSource = {
  syntax: {
    headPosition: 'last',
    hasCompoundNouns: true,
    hasCompoundNumbers: true,
    hasFinalInfinitives: true,
    adverbEnding: 'weise',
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
  recognitionHints: `Esslöffel, Teelöffel, Gramm, Milliliter, Deka, Prise, Messerspitze, Päckchen,
    Bund, Schuss, Knoblauchzehe, Schalotte, Eigelb, Eiweiß, Quark, Topfen, Schmand, Crème fraîche,
    Schlagobers, Semmelbrösel, Speisestärke, Backpulver, Vanillezucker, Tomatenmark, Kreuzkümmel,
    Muskat, andünsten, anschwitzen, ablöschen, köcheln, unterheben, pürieren, abschmecken,
    vorheizen, Umluft`,
};
