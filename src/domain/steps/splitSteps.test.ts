import {splitSteps} from './splitSteps';

test.each<[string, string, string[]]>([
  [
    'line breaks of every kind',
    'Chop.\r\n\r\nFry.\rStir.\u2028Eat.',
    ['Chop.', 'Fry.', 'Stir.', 'Eat.'],
  ],
  ['a short block of sentences', 'Chop. Fry. Eat.', ['Chop. Fry. Eat.']],
  ['bare labels and symbols', 'STEP 1\nChop.\n2.\n▢\nFry.\n3\nEat.', ['Chop.', 'Fry.', 'Eat.']],
  [
    'leading numbers',
    '1. Chop.\n2)Fry.\n3 - Stir.\nStep 4: Eat.',
    ['Chop.', 'Fry.', 'Stir.', 'Eat.'],
  ],
  ['bare numbers in a row', '1 Chop.\n2 Fry.', ['Chop.', 'Fry.']],
  ['numbers on one line', '1) Chop it 2) Fry it', ['Chop it', 'Fry it']],
  ['a number that ends a sentence', '1. Heat to gas 2. Add it.', ['Heat to gas 2. Add it.']],
  ['bullets', '- Chop.\n• Fry.', ['Chop.', 'Fry.']],
  [
    'a leading amount',
    '1 Cup goes in.\n1.5 cups stay out.',
    ['1 Cup goes in.', '1.5 cups stay out.'],
  ],
  ['a leading time', '1 - 2 minutes is enough.', ['1 - 2 minutes is enough.']],
  [
    'a heading with a colon',
    'For the sauce:\nMelt the butter.',
    ['For the sauce: Melt the butter.'],
  ],
  ['a heading in capitals', 'ICING\nSift it', ['ICING: Sift it']],
  ['a numbered heading', '1. The Dough\nRub in the butter.', ['The Dough: Rub in the butter.']],
  ['a heading with nothing under it', 'Chop.\nNotes:', ['Chop.', 'Notes:']],
  [
    'short steps with no stops',
    'Shake hard\nStrain\nAdd a twist',
    ['Shake hard', 'Strain', 'Add a twist'],
  ],
  ['short steps with no capitals', 'shake hard\nstrain', ['shake hard', 'strain']],
  ['a wrapped line', 'Fry until deep\ngolden. Drain.', ['Fry until deep golden. Drain.']],
  ['a line wrapped before a number', 'Simmer for\n10 minutes.', ['Simmer for 10 minutes.']],
  ['a line wrapped at an abbreviation', 'Add 1 tbsp.\nof oil.', ['Add 1 tbsp. of oil.']],
  ['padding', ' \tChop   it.\u200b ', ['Chop it.']],
  ['nothing', ' \n1.\n', []],
])('%s', (_, instructions, steps) => {
  expect(splitSteps(instructions, 'en')).toEqual(steps);
});

describe('a block of over 300 characters', () => {
  const long = `Stir ${'round and '.repeat(30)}round.`;

  test.each<[string, string, string[]]>([
    ['splits at each sentence end', 'Taste it! Good? Serve.', ['Taste it!', 'Good?', 'Serve.']],
    [
      'keeps abbreviations',
      'Add approx. 2 tbsp. Dijon, e.g. Maille.',
      ['Add approx. 2 tbsp. Dijon, e.g. Maille.'],
    ],
    ['keeps decimals', 'Add 1.5 cups.', ['Add 1.5 cups.']],
    [
      'ends at "min." only before a capital',
      'Fry 5 min. per side, 2 min. Eat.',
      ['Fry 5 min. per side, 2 min.', 'Eat.'],
    ],
    ['splits where a space is missing', 'Add salt.Stir.', ['Add salt.', 'Stir.']],
    [
      'keeps an aside with its sentence',
      'Chill. (It sets. Really.) Cut.',
      ['Chill. (It sets. Really.)', 'Cut.'],
    ],
    ['drops numbers inside it', '2. Chill. 3. Cut.', ['Chill.', 'Cut.']],
  ])('%s', (_, rest, steps) => {
    expect(splitSteps(`${long} ${rest}`, 'en')).toEqual([long, ...steps]);
  });
});

test('labels follow the language', () => {
  expect(splitSteps('Étape 1\nHacher.\nETAPE 2 : Cuire.', 'fr')).toEqual(['Hacher.', 'Cuire.']);
  expect(splitSteps('Paso 1\nPica.\n2.- Fríe.', 'es')).toEqual(['Pica.', 'Fríe.']);
});

test('a shortened spoon does not end a sentence', () => {
  const sentence = 'Dust the top evenly with 2 Tb. cocoa.';
  expect(splitSteps(`${sentence} `.repeat(9), 'en')).toEqual(Array(9).fill(sentence));
});
