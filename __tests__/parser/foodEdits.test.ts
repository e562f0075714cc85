import { listIngredients, listStepTexts } from './summaries';

it.each([
  ['en', 'Cake. 100 g butter, 2 eggs. Wait, not butter, oil.', '100 g oil'],
  ['en', 'cake 100 g butter 2 eggs wait not butter oil', '100 g oil'],
  ['es', 'Flan. 100 g de mantequilla, 2 huevos. Perdón, no mantequilla, aceite.', '100 g aceite'],
  ['fr', 'Far. 100 g de beurre, 2 œufs. Non, pas de beurre, de la margarine.', '100 g margarine'],
  ['de', 'Kuchen. 100 g Butter, 2 Eier. Nein, nicht Butter, sondern Öl.', '100 g Öl'],
  ['it', 'Torta. 100 g di burro, 2 uova. No, non burro, olio.', '100 g olio'],
  ['pt', 'Bolo. 100 g de manteiga, 2 ovos. Desculpa, não manteiga, óleo.', '100 g óleo'],
])('replaces an earlier food but not its amount in %s: "%s"', (language, transcript, expected) => {
  expect(listIngredients(transcript, language)).toEqual([expected, expect.stringMatching(/^2 /)]);
});

it.each([
  ['en', 'Cake. 2 eggs, 100 g flour. Scratch the eggs.', '100 g flour'],
  ['es', 'Flan. 2 huevos, 100 g de harina. Borra los huevos.', '100 g harina'],
  ['fr', 'Gâteau. 2 œufs, 100 g de farine. Efface les œufs.', '100 g farine'],
  ['de', 'Kuchen. 2 Eier, 100 g Mehl. Vergiss die Eier.', '100 g Mehl'],
  ['it', 'Torta. 2 uova, 100 g di farina. Cancella le uova.', '100 g farina'],
  ['pt', 'Bolo. 2 ovos, 100 g de farinha. Cancela os ovos.', '100 g farinha'],
])('removes an earlier food with its amount in %s', (language, transcript, expected) => {
  expect(listIngredients(transcript, language)).toEqual([expected]);
});

it('makes no step of an edit command', () => {
  expect(listStepTexts('Cake. 2 eggs, 100 g flour. Scratch the eggs. Mix it all.')).toEqual([
    'Mix it all.',
  ]);
});

it.each([
  ['de', 'Kuchen. 2 Eier. Vergiss die Eier nicht.', ['2 Eier']],
  ['en', "Compote. 4 pears. Don't scratch the pears.", ['4 pears']],
  ['en', 'Bake. 200 g pasta. I use from scratch pasta.', ['200 g pasta']],
  ['en', 'Cake. 100 g butter, 2 eggs. Fry without butter, eggs first.', ['100 g butter', '2 eggs']],
])('keeps every food when a cue is no command in %s: "%s"', (language, transcript, expected) => {
  expect(listIngredients(transcript, language)).toEqual(expected);
});

it.each([
  ['en', 'Cake. 2 eggs, 1 vanilla pod.', 'Scrap the vanilla pod and add the seeds.'],
  ['en', 'Cake. 2 eggs, 100 g flour.', 'Never mind the eggs, they will cook later.'],
  ['en', 'Compote. 4 pears, 50 g sugar.', "Don't actually scratch the pears."],
  ['es', 'Salsa. 10 g de azúcar, 20 ml de vinagre.', 'El azúcar anula el vinagre.'],
  ['fr', 'Galette. 2 œufs, 1 pâte feuilletée.', 'Rayez la pâte feuilletée et enfournez.'],
  ['de', 'Suppe. 1 TL Salz, 1 TL Pfeffer.', 'Vergiss Salz und Pfeffer nicht.'],
  ['de', 'Kuchen. 2 Eier, 1 TL Salz.', 'Vergiss die Eier und das Salz nicht.'],
  ['en', 'Cake. 100 g butter, 2 eggs.', 'Wait, not the eggs, the butter goes in first.'],
  ['en', 'Cake. 100 g butter, 2 eggs.', 'Wait, without butter, eggs stick to the pan.'],
  ['es', 'Flan. 2 huevos, 200 g de harina.', 'No, no los huevos, la harina primero.'],
  ['fr', 'Far. 100 g de beurre, 50 g de sucre.', 'Plutôt sans sucre, le beurre doit fondre.'],
  ['de', 'Kuchen. 100 g Butter, 1 TL Salz.', 'Lieber ohne Salz, die Butter ist schon salzig.'],
  ['it', 'Torta. 100 g di burro, 2 uova.', 'Meglio senza burro, le uova bastano.'],
  ['pt', 'Bolo. 2 ovos, 200 g de farinha.', 'Espera, não os ovos, a farinha primeiro.'],
])('changes no ingredient in %s of "%s" after the remark "%s"', (language, list, remark) => {
  expect(listIngredients(`${list} ${remark}`, language)).toEqual(listIngredients(list, language));
});

it('replaces a food that is itself a replacement', () => {
  expect(
    listIngredients('Cake. 100 g butter. Wait, not butter, margarine. Sorry, not margarine, lard.')
  ).toEqual(['100 g lard']);
});

it('replaces a food with another ingredient when the command ends its sentence', () => {
  expect(listIngredients('Cake. 100 g butter, 2 tbsp oil. Wait, not butter, oil.')).toEqual([
    '100 g oil',
    '2 tbsp oil',
  ]);
});

it('does not remove a listed food from the step that uses it', () => {
  const stepTexts = listStepTexts('Cake. 2 eggs. Beat the eggs. Bake. Scratch the eggs.');
  expect(stepTexts.join(' ')).toContain('Beat the eggs.');
});

it('does not read Portuguese "no" before a food as a retraction', () => {
  expect(
    listIngredients('Refogado. 50 ml de azeite. Frite no azeite cebola e alho.', 'pt')
  ).toContain('50 ml azeite');
});
