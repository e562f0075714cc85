import { selectByHash } from '../../src/utils/selectByHash';

const OPTIONS = ['pot', 'pan', 'bowl', 'board', 'mortar'];
const KEYS = Array.from({ length: 50 }, (_, index) => `recipe-${index}`);

it('selects the same option for the same key', () => {
  const firstSelections = KEYS.map((key) => selectByHash(OPTIONS, key));

  expect(KEYS.map((key) => selectByHash(OPTIONS, key))).toEqual(firstSelections);
});

it('distributes different keys over all options', () => {
  const selections = KEYS.map((key) => selectByHash(OPTIONS, key));

  expect(new Set(selections)).toEqual(new Set(OPTIONS));
});
