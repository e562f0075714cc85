import { german } from '../../src/parser/languages/de';
import { compileLexicon } from '../../src/parser/lexicon/compileLexicon';

it.each([
  ['äpfel', 'apfel'],
  ['kase', 'kase'],
  ['eier', 'ei'],
])('finds "%s" in a shard that was not loaded yet', (word, expectedKey) => {
  expect(compileLexicon(german).words.findPhrases(word)?.entry?.key).toBe(expectedKey);
});

it('finds a conjugated verb in a shard that was not loaded yet', () => {
  expect(compileLexicon(german).words.findVerbForm('rührst')).toBe('conjugated');
});
