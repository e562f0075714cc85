import { parseTimerSeconds, parseTranscript } from '../../src/parser';
import { listStepTexts, listTimers, listUnusedTexts } from './summaries';

describe('steps', () => {
  it('splits a sentence at a sequence word and times only the timed step', () => {
    const card = parseTranscript(
      'Pancakes. Two cups flour, one egg. Mix, then fry for 3 minutes.',
      'en-US'
    );

    expect(card.steps).toEqual([
      { text: 'Mix.', timerSeconds: null },
      { text: 'Then fry for 3 minutes.', timerSeconds: 180 },
    ]);
  });

  it('splits unpunctuated speech at its verbs, and punctuates it', () => {
    expect(
      listStepTexts('biscuits mix the oats flour and sugar roll into balls bake for 12 minutes')
    ).toEqual(['Mix the oats, flour and sugar.', 'Roll into balls.', 'Bake for 12 minutes.']);
  });

  it('removes fillers and retracted words from the text', () => {
    expect(
      listStepTexts('Omelette. Um, so beat two, no sorry, three eggs for, uh, a minute.')
    ).toEqual(['Beat three eggs for a minute.']);
  });

  it('keeps an instruction whose verb is not in the lexicon', () => {
    expect(listStepTexts('Slaw. Shred a cabbage. Zhuzh vigorously.')).toEqual([
      'Shred a cabbage. Zhuzh vigorously.',
    ]);
  });

  it('keeps an instruction that comes before the title', () => {
    expect(listStepTexts('Preheat the oven. This is my banana bread. Mash 3 bananas.')).toEqual([
      'Preheat the oven.',
      'Mash 3 bananas.',
    ]);
  });

  it('gives each of two timers in one sentence its own step', () => {
    expect(listTimers('Bake 10 minutes at 220 and 30 minutes at 180.')).toEqual([600, 1800]);
  });

  it('keeps the text of a range and times its lower bound', () => {
    expect(parseTranscript('Braise 35 to 45 minutes', 'en').steps).toEqual([
      { text: 'Braise 35 to 45 minutes.', timerSeconds: 2100 },
    ]);
  });

  it('times only the first of two alternative durations', () => {
    expect(listTimers('Cook on low for 8 hours, or on high for 4 hours.')).toEqual([28_800]);
  });

  it('times only the corrected duration', () => {
    expect(listTimers('Boil for ten minutes, no, twelve.')).toEqual([720]);
  });

  it('reads "another ten" as minutes after a duration', () => {
    expect(listTimers('Bake 20 minutes, turn it and bake another ten.')).toEqual([1200, 600]);
  });

  it('makes the whole transcript one step when nothing parses', () => {
    expect(listStepTexts('blah blah blah')).toEqual(['blah blah blah']);
  });
});

describe('spans', () => {
  it('reports an aside as unused', () => {
    expect(
      listUnusedTexts('Soup. Boil 2 leeks. My grandmother made this every winter. Serve hot.')
    ).toEqual(['My grandmother made this every winter.']);
  });

  it('reports neither the lead-in nor the servings as unused', () => {
    expect(listUnusedTexts("Okay, this is my mum's soup. It serves four. Boil 2 leeks.")).toEqual(
      []
    );
  });

  it('reports a number that the recognizer wrote as a clock time', () => {
    expect(parseTranscript('Bake for 1:30', 'en').clockTimeSpans).toEqual([{ start: 9, end: 13 }]);
  });
});

describe('parseTimerSeconds', () => {
  it.each([
    ['Whisk for 30 seconds', 30],
    ['Fry 3 minutes a side', 180],
    ['Simmer for 10 more minutes', 600],
    ['Rest a quarter of an hour', 900],
    ['Roast for an hour and 15 minutes', 4500],
    ['Simmer an hour and a half', 5400],
    ['Bake 45 minutes to an hour', 2700],
    ['Chill for 24 hours', 86_400],
  ])('reads "%s" as %i seconds', (text, expected) => {
    expect(parseTimerSeconds(text, 'en')).toBe(expected);
  });

  it.each([
    'Leave overnight',
    'Cook for a few minutes',
    'Stir every 10 minutes',
    'It keeps for 12 hours',
    'The whole thing takes 15 minutes',
    'Marinate for 36 hours',
    'Knead it a second time',
  ])('finds no timer in "%s"', (text) => {
    expect(parseTimerSeconds(text, 'en')).toBeNull();
  });
});

it.each([
  [
    'en',
    'pancakes two cups flour one egg mix then fry for 3 minutes',
    ['Mix.', 'Then fry for 3 minutes.'],
  ],
  ['en', 'chicken and rice brown 4 chicken thighs', ['Brown 4 chicken thighs.']],
  ['en', 'whisk melt some butter', ['Whisk, melt some butter.']],
  ['en', "don't stir or it will mash", ["Don't stir or it will mash."]],
  ['en', "add the rice hang on the dog's barking", ['Add the rice.']],
  ['de', 'den Teig schlagen bis er Blasen wirft', ['Den Teig schlagen, bis er Blasen wirft.']],
])('finds the clauses of %s "%s"', (language, transcript, expected) => {
  expect(listStepTexts(transcript, language)).toEqual(expected);
});

it('keeps a prohibition that follows the list as a step', () => {
  expect(listStepTexts("Cake. Two eggs, 2 cups flour. Don't add any nuts.")).toEqual([
    "Don't add any nuts.",
  ]);
});

it('keeps the instruction that the title comes from', () => {
  expect(listStepTexts('boil the pasta and make a quick sauce with two tomatoes')).toEqual([
    'Boil the pasta and make a quick sauce with two tomatoes.',
  ]);
});

it('starts a step at an afterthought', () => {
  expect(listStepTexts('fry an onion oh and two spoons of yogurt stir it in')).toEqual([
    'Fry an onion.',
    'Two spoons of yogurt, stir it in.',
  ]);
});

it.each([
  ['en', 'After a 12 hour shift I boil two eggs for 6 minutes.', [360]],
  ['de', 'Zwei Zwiebeln 5 Minuten Farbe nehmen lassen.', [300]],
  ['es', 'Hierve diez minutos un litro de leche y deja que repose otros veinte.', [600, 1200]],
])('times only the cooking in %s "%s"', (language, transcript, expected) => {
  expect(listTimers(transcript, language)).toEqual(expected);
});

it('keeps "no need to" with its verb', () => {
  expect(listStepTexts('guacamole three avocados mash it all up no need to cook')).toEqual([
    'Mash it all up, no need to cook.',
  ]);
});
