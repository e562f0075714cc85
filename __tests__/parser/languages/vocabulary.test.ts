import { formatUnit, parseTranscript, parseUnit, UNIT_IDS } from '../../../src/parser';
import { LEXICON_SOURCES } from '../../../src/parser/languages';
import { expandWordList } from '../../../src/parser/lexicon/wordLists';
import { listIngredients } from '../summaries';

describe.each([...LEXICON_SOURCES])('the %s lexicon', (language, source) => {
  it('has no food that another word class hides after an amount', () => {
    const foods = Object.values(source.foodGroups).flatMap(({ members }) =>
      expandWordList(members)
    );

    const hiddenFoods = foods.filter(
      (food) =>
        listIngredients(`5 g ${source.labels.unitLinks[0]}${food}`, language).join() !==
        `5 g ${food}`
    );

    expect(hiddenFoods).toEqual([]);
  });

  it('has no dish that another word class hides as a title', () => {
    const hiddenDishes = expandWordList(source.nouns.dish ?? '').filter(
      (dish) => parseTranscript(`${dish}. 5 g zorble.`, language).title.toLowerCase() !== dish
    );

    expect(hiddenDishes).toEqual([]);
  });

  it.each([1, 2])('reads back the label of every unit for a quantity of %i', (quantity) => {
    expect(
      UNIT_IDS.map((unit) => parseUnit(formatUnit(unit, quantity, language), language))
    ).toEqual(UNIT_IDS);
  });
});
