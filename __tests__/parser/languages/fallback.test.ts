import { parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts, listTimers } from '../summaries';

const CASES = [
  {
    language: 'ja-JP',
    transcript:
      '肉じゃが。じゃがいも300g、牛肉200グラム。牛肉を炒めます。400mlの水を加えて15分煮ます。',
    title: '肉じゃが',
    ingredients: ['300 g じゃがいも', '200 g 牛肉', '400 ml 水'],
    steps: ['牛肉を炒めます。', '400mlの水を加えて15分煮ます。'],
  },
  {
    language: 'zh-CN',
    transcript: '番茄汤。番茄200克，盐5克。加入100毫升水。煮15分钟。',
    title: '番茄汤',
    ingredients: ['200 g 番茄', '5 g 盐', '100 ml 水'],
    steps: ['加入100毫升水。', '煮15分钟。'],
  },
  {
    language: 'ar-SA',
    transcript: 'كعكة. ٢٠٠ غرام دقيق، ١٠٠ مل حليب. اخبز لمدة ١٥ دقيقة.',
    title: 'كعكة',
    ingredients: ['200 g دقيق', '100 ml حليب'],
    steps: ['اخبز لمدة ١٥ دقيقة.'],
  },
  {
    language: 'nl-NL',
    transcript:
      'Pannenkoeken. 250 g bloem, 0,5 l melk en 2 eieren. Meng alles. Laat 15 minuten rusten.',
    title: 'Pannenkoeken',
    ingredients: ['250 g bloem', '0.5 l melk', '2 eieren'],
    steps: ['Meng alles.', 'Laat 15 minuten rusten.'],
  },
];

describe.each(CASES)('$language', ({ language, transcript, title, ingredients, steps }) => {
  it('takes the first sentence as the title', () => {
    expect(parseTranscript(transcript, language).title).toBe(title);
  });

  it('reads digits with metric units as ingredients', () => {
    expect(listIngredients(transcript, language)).toEqual(ingredients);
  });

  it('makes each other sentence a step', () => {
    expect(listStepTexts(transcript, language)).toEqual(steps);
  });

  it('times a duration in digits', () => {
    expect(listTimers(transcript, language)).toEqual([900]);
  });
});

it.each([
  ['ja', '親子丼 鶏肉200g 卵2個 5分煮ます', ['200 g 鶏肉', '2 piece 卵']],
  ['ja', 'カレー\n材料\n・豚肉 300g\n作り方\n1. 肉を炒める。', ['300 g 豚肉']],
  ['zh', '红烧肉需要500克五花肉和30毫升酱油。', ['500 g 五花肉', '30 ml 酱油']],
])('finds the names of the foods in %s %j', (language, transcript, expected) => {
  expect(listIngredients(transcript, language)).toEqual(expected);
});
