import type {Language} from '../language';
import {speakAmounts} from './spokenAmounts';

test.each<[Language, string, string]>([
  ['en', '1½ tbsp oil', '1 and a half tablespoons oil'],
  ['en', '¾ cup + 2 tbsp', 'three quarters of a cup plus 2 tablespoons'],
  ['en', '240 ml', '240 milliliters'],
  ['en', '1 lb 2 oz', '1 pound 2 ounces'],
  ['en', '2–3 Tbsp', '2 to 3 tablespoons'],
  ['en', '½ onion', 'half an onion'],
  ['en', '½ red onion', 'half a red onion'],
  ['en', '0.6 ml', '0.6 milliliters'],
  ['en', '2 1/4 onions', '2 and a quarter onions'],
  ['en', 'Fill 2/3 full with 1/2 of it.', 'Fill two thirds full with half of it.'],
  [
    'en',
    'Add 1/2 tsp. Stir in 2 tbsp. butter.',
    'Add half a teaspoon. Stir in 2 tablespoons butter.',
  ],
  ['en', 'a 23 cm (9-inch) pan', 'a 23 centimeter (9 inch) pan'],
  ['en', 'Roll to 20x30cm.', 'Roll to 20 by 30 centimeters.'],
  ['en', 'a tbsp of oil', 'a tablespoon of oil'],
  ['en', 'Heat to 200C/180C, gas 6.', 'Heat to 200C/180C, gas 6.'],
  ['fr', "1 c. à s. d'huile", "une cuillère à soupe d'huile"],
  ['fr', '2-3 c. à c. de sel', '2 à 3 cuillères à café de sel'],
  ['fr', '¾ tasse', 'trois quarts de tasse'],
  ['fr', '1½ pomme de terre, pelée', 'une pomme de terre et demie, pelée'],
  ['fr', "¼ d'oignon", "un quart d'oignon"],
  ['fr', '0,6 ml', '0,6 millilitre'],
  ['fr', '23 cm (9 po)', '23 centimètres (9 pouces)'],
  ['fr', "À l'étape 2 l'eau bout.", "À l'étape 2 l'eau bout."],
  ['es', '1 cda. de aceite', 'una cucharada de aceite'],
  ['es', '½ taza + 2 cdta. de agua', 'media taza más 2 cucharaditas de agua'],
  ['es', '1½ limones', 'un limón y medio'],
  ['es', '1½ calabacines verdes', 'un calabacín verde y medio'],
  ['es', '1½ hojas de espinacas', 'una hoja de espinacas y media'],
  ['es', '1,5 kg', '1,5 kilos'],
])('in %s, "%s" is spoken as "%s"', (language, text, spoken) => {
  expect(speakAmounts(text, language)).toBe(spoken);
});
