import type {Language} from '../language';
import {showTemperatures} from './showTemperatures';
import {findTemperatures} from './temperatures';

describe('findTemperatures', () => {
  test.each<[string, Language, string, string]>([
    ['both scales', 'en', 'Heat to 220 °C (425 °F).', '220C 425F'],
    ['a list of settings', 'en', 'Oven on 210c/fan190C/gas 7', '210C 190C'],
    ['scales in words', 'en', '170 degrees Celsius or 340 deg. F', '170C 340F'],
    [
      'stand-ins for the sign',
      'en',
      '175*C, 180ºC, 185˚C, 190℃, 195oC',
      '175C 180C 185C 190C 195C',
    ],
    ['an adjective', 'en', 'Put it in a 375-degree oven', '375F'],
    ['a scale given once for two', 'en', 'Bake at 350/180C', '350F 180C'],
    ['a fan figure with no sign', 'en', 'Oven to 200C (180 fan)', '200C 180C'],
    ['a range', 'en', 'Keep the oil at 350-375°F', '350F 375F'],
    ['below zero', 'en', 'Freeze at -18°C', '-18C'],
    ['a decimal', 'en', 'Hold at 54.5 °C', '54.5C'],
    ['an American oven', 'en', 'Set the oven to 400.', '400F'],
    ['a European oven', 'en', 'Turn the oven down to 180 degrees', '180C'],
    ['inside the meat', 'en', 'Bake until it reaches 165 degrees', '165F'],
    ['hot oil', 'en', 'Wait until the oil reaches 180 degrees', '180C'],
    ['either scale', 'en', 'Bake at 225 degrees. Cook to 145 degrees.', ''],
    ['angles', 'en', 'Cut at a 45 degree angle. Rotate the tray 180 degrees.', ''],
    ['cups and gas marks', 'en', 'Add 2 C milk and 1/2 of the oats at gas 6', ''],
    ['a weight near an oven word', 'en', 'Heat and reduce to 200 ml', ''],
    ['the inside of fried food', 'en', 'Fry to an internal 160 degrees', '160F'],
    ['a low oven or a fridge', 'en', 'Keep in a 200 degree oven. Refrigerate at 38 degrees.', ''],
    ['a wide range', 'en', 'Smoke between 160 and 275 °F', '160F 275F'],
    ['a mistyped scale', 'en', 'Bake at 400 °C (200 °C)', '200C'],
    ['a rise', 'en', 'It will rise about 5 to 10 degrees as it rests', ''],
    ['a change in both scales', 'en', 'For glass, lower the oven by 25 °F (15 °C)', ''],
    ['a comparison', 'en', 'Set a fan oven 20 °C cooler', ''],
    ['a place to rise in', 'en', 'Let it rise at about 27 °C, then lower to 4 °C', '27C 4C'],
    ['a change', 'fr', 'Baissez le four de 20 °C, ou comptez 10 °C de moins', ''],
    ['a change', 'es', 'Baja el horno 20 ºC y enfría a 30 ºC', '30C'],
    ['a thermostat', 'fr', 'Four th. 6-7 (200°)', '200C'],
    ['a late sign', 'fr', 'Cuire à 170C°', '170C'],
    ['no sign', 'fr', 'Préchauffez le four à 210 et beurrez', '210C'],
    ['a range with "entre"', 'fr', 'Tenir entre 55 et 60 degrés', '55C 60C'],
    ['a Canadian oven', 'fr', 'Cuire à 375°', '375F'],
    ['an elision after the sign', 'fr', "À 350° c'est prêt", '350F'],
    ['a strength and a number', 'fr', 'Versez le rhum à 40° dans le moule n° 2', ''],
    ['a food processor', 'es', 'Programa 6 min/90º/vel 2', '90C'],
    ['a scale in words', 'es', 'Hornea a 190 grados centígrados', '190C'],
    ['a range with articles', 'es', 'Entre los 170 y los 190 ºC', '170C 190C'],
    ['the fridge', 'es', 'Guarda a 4º', '4C'],
    ['ordinals and volumes', 'es', '1º Añade 100 c.c. de leche', ''],
    ['a turn', 'es', 'Gira la masa 90 grados', ''],
  ])('%s (%s)', (_, language, text, expected) => {
    const found = findTemperatures(text, language).map(({value, scale}) => value + scale);
    expect(found.join(' ')).toBe(expected);
  });

  test('gives the place of each end of a range', () => {
    const text = 'entre 150 y 180 ºC';
    const written = findTemperatures(text, 'es').map(({start, end}) => text.slice(start, end));
    expect(written).toEqual(['150', '180 ºC']);
  });
});

describe('showTemperatures', () => {
  test.each<[name: string, text: string, us: string, metric: string]>([
    ["the author's own figure", 'To 200 °C (400 °F).', 'To 400 °F.', 'To 200 °C.'],
    ['Fahrenheit first', 'At 350°F (175°C), bake', 'At 350°F, bake', 'At 175°C, bake'],
    ['slashes', '190C/375F/gas 5', '375F/gas 5', '190C/gas 5'],
    ['"or"', '180 °C or 350 °F', '350 °F', '180 °C'],
    ['more in the bracket', '220°C (425°F, gas 7)', '425°F (gas 7)', '220°C (gas 7)'],
    ['both in one bracket', 'Hot (230 °C/450 °F) oven', 'Hot (450 °F) oven', 'Hot (230 °C) oven'],
    ['a fan figure between', '200C/180C fan/400F', '400F/355 °F fan', '200C/180C fan'],
    ['a fan figure is no twin', '160C fan/350F', '320 °F fan/350F', '160C fan/175 °C'],
    ['the oven between', 'A 350°F oven (180°C)', 'A 350°F oven', 'A 180°C oven'],
    ['a semicolon', 'Boil (235°F; 113°C)', 'Boil (235°F)', 'Boil (113°C)'],
    ['an approximation', 'At 400°F (approx. 200°C).', 'At 400°F.', 'At 200°C.'],
    ['a late word', 'At 350 F degrees', 'At 350 F degrees', 'At 175 °C'],
    ['two ranges', '170–180 °C (340–350 °F)', '340–350 °F', '170–180 °C'],
    ['two pairs', '220 °C (425 °F), 74 °C (165 °F)', '425 °F, 165 °F', '220 °C, 74 °C'],
    ['an oven, to 5°', 'At 180 °C', 'At 355 °F', 'At 180 °C'],
    ['an oven in Fahrenheit, to 5°', 'At 250 °F', 'At 250 °F', 'At 120 °C'],
    ['meat, to the degree', 'To 57 °C or 165 °F', 'To 135 °F or 165 °F', 'To 57 °C or 74 °C'],
    ['a range', 'From 60 to 65 °C', 'From 140 to 149 °F', 'From 60 to 65 °C'],
    ['a word that runs into it', 'fan160C', 'fan 320 °F', 'fan160C'],
    ['an unknown scale', 'Bake at 250 degrees', 'Bake at 250 degrees', 'Bake at 250 degrees'],
  ])('%s', (_, text, us, metric) => {
    expect(showTemperatures(text, 'en', 'us')).toBe(us);
    expect(showTemperatures(text, 'en', 'metric')).toBe(metric);
  });
});

test.each([
  ['Bake at 350 degrees.', 'metric', null, 'Bake at 350 degrees (175 °C).'],
  ['Bake at 180°.', 'us', 'F', 'Bake at 180° (355 °F).'],
  ['Bake at 200°.', 'us', null, 'Bake at 200°.'],
  ['Bake at 200°.', 'us', 'C', 'Bake at 200° (390 °F).'],
  ['Until the thermometer reads 120°.', 'metric', 'C', 'Until the thermometer reads 120°.'],
  ['Hold the knife at 45 degrees.', 'us', 'C', 'Hold the knife at 45 degrees.'],
  ['Oven to 200C/180 fan.', 'us', null, 'Oven to 390 °F/355 °F fan.'],
])(
  'a guess never replaces the figure: %s in %s, from a recipe in %s',
  (text, units, scale, shown) => {
    expect(showTemperatures(text, 'en', units, scale)).toBe(shown);
  },
);
