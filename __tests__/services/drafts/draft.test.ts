import { SAMPLE_TRANSCRIPTS } from '../../../dev/standIns/sampleTranscripts';
import { BLANK_FORM_VALUES, createRecipeCard } from '../../../src/schemas/recipeForm';
import { getRowText, parseIngredientRow, parseStepRow } from '../../../src/schemas/recipeFormRows';
import { extendDraft, getDraftFormValues, isBlankDraft } from '../../../src/services/drafts/draft';
import { buildDraft, PANCAKE_TRANSCRIPT } from '../../support/draftFactories';

function buildReviewedDraft(transcript = PANCAKE_TRANSCRIPT, language = 'en-US') {
  const draft = buildDraft({ transcript, language });
  return { ...draft, formValues: getDraftFormValues(draft) };
}

function appendSpeech(draft, speech: string) {
  return extendDraft(draft, `${draft.transcript} ${speech}`).formValues;
}

function summarizeCard({ title, servings, ingredients, steps }) {
  return {
    title,
    servings,
    ingredients: ingredients.map(getRowText).sort(),
    steps: steps.map(getRowText),
  };
}

describe('extendDraft', () => {
  it.each(Object.entries(SAMPLE_TRANSCRIPTS))(
    'gives an unedited %s card the rows of one dictation, wherever it resumes',
    (language, transcript) => {
      const expected = summarizeCard(getDraftFormValues(buildDraft({ transcript, language })));

      const summaries = [...transcript.matchAll(/[ 。]/g)].map(({ index }) => {
        const draft = buildReviewedDraft(transcript.slice(0, index), language);
        return summarizeCard(extendDraft(draft, transcript).formValues);
      });

      expect(summaries).toEqual(summaries.map(() => expected));
    }
  );

  it('keeps the edited details and the photo', () => {
    const draft = buildReviewedDraft();
    const details = {
      title: 'Crêpes',
      servings: 3,
      prepMin: '5',
      tags: ['Sunday'],
      photoChange: { fileName: 'photo.jpg' },
    };
    Object.assign(draft.formValues, details);

    expect(appendSpeech(draft, 'Serve warm.')).toMatchObject(details);
  });

  it('applies servings that are spoken after an edit', () => {
    const draft = buildReviewedDraft();
    draft.formValues.servings = 3;

    expect(appendSpeech(draft, 'It serves six.').servings).toBe(6);
  });

  it('appends a new ingredient after the edited and reordered ones', () => {
    const draft = buildReviewedDraft();
    draft.formValues.ingredients[0].quantityText = '3';
    draft.formValues.ingredients.reverse();

    const { ingredients } = appendSpeech(draft, 'Add 50 g sugar.');

    expect(ingredients.map(getRowText)).toEqual(['1 egg', '3 cups flour', '50 g sugar']);
  });

  it('does not restore removed rows', () => {
    const draft = buildReviewedDraft();
    Object.assign(draft.formValues, { ingredients: [], steps: [] });

    const { ingredients, steps } = appendSpeech(draft, 'Serve warm.');

    expect([...ingredients, ...steps].map(getRowText)).toEqual(['Serve warm.']);
  });

  it('does not duplicate a typed ingredient that a new step mentions', () => {
    const draft = buildReviewedDraft();
    draft.formValues.ingredients = [parseIngredientRow('2 lemons', 'en')];

    const { ingredients } = appendSpeech(draft, 'Serve with lemon.');

    expect(ingredients.map(getRowText)).toEqual(['2 lemons']);
  });

  it('applies a newly spoken quantity to a renamed ingredient', () => {
    const draft = buildReviewedDraft('Toast. You need bread and butter.');
    draft.formValues.ingredients[1].name = 'salted butter';

    const { ingredients } = appendSpeech(draft, 'Melt 20 g butter.');

    expect(ingredients.map(getRowText)).toEqual(['bread', '20 g salted butter']);
  });

  it('replaces an unedited ingredient whose name the new speech completes', () => {
    const draft = buildReviewedDraft('Soup. You need 500 ml chicken');

    expect(appendSpeech(draft, 'stock').ingredients.map(getRowText)).toEqual([
      '500 ml chicken stock',
    ]);
  });

  it('continues an edited step, and gives it the new timer', () => {
    const draft = buildReviewedDraft('Pancakes. Two cups flour. Then fry');
    draft.formValues.steps[0].text = 'Fry gently.';

    const { steps } = createRecipeCard(appendSpeech(draft, 'for 3 minutes'), 'en');

    expect(steps).toMatchObject([{ text: 'Fry gently for 3 minutes.', timerSeconds: 180 }]);
  });

  it('appends a step that repeats an earlier one', () => {
    const { steps } = appendSpeech(buildReviewedDraft(), 'Mix.');

    expect(steps.map(getRowText)).toEqual(['Mix.', expect.any(String), 'Mix.']);
  });
});

describe('isBlankDraft', () => {
  it.each([
    ['no input', {}, true],
    ['a blank row', { steps: [parseStepRow(' ', 'en')] }, true],
    ['a step', { steps: [parseStepRow('Mix.', 'en')] }, false],
    ['a title', { title: 'Bread' }, false],
    ['a tag', { tags: ['Quick'] }, false],
    ['a photo', { photoChange: { fileName: 'photo.jpg' } }, false],
  ])('classifies a typed draft with %s', (_name, overrides, expected) => {
    const draft = buildDraft({
      transcript: '',
      formValues: { ...BLANK_FORM_VALUES, ...overrides },
    });

    expect(isBlankDraft(draft)).toBe(expected);
  });
});
