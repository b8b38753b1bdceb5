import type {Language} from '../language';
import {spokenText} from './spokenText';

test.each<[Language, string, string]>([
  ['en', 'Rest 10 minutes.', 'Rest 10 minutes.'],
  ['en', 'Boil 8–10 min.', 'Boil 8 to 10 minutes.'],
  ['en', 'Fry 1-2 more mins', 'Fry 1 to 2 more minutes'],
  ['en', 'Fry 2 or 3 mins', 'Fry 2 or 3 minutes'],
  ['en', 'Stir another min', 'Stir another minute'],
  ['en', 'Braise 1½ hrs', 'Braise 1 hour 30 minutes'],
  ['en', 'Brine 24 h', 'Brine 24 hours'],
  ['en', 'Heat to 180 °C', 'Heat to 180 degrees Celsius'],
  ['en', 'Freeze at -18°C', 'Freeze at minus 18 degrees Celsius'],
  ['en', 'Set 350–375°F/gas 5', 'Set 350 to 375 degrees Fahrenheit, gas 5'],
  ['en', 'Add 2 tbsp oil', 'Add 2 tablespoons oil'],
  ['fr', 'Cuire 1 h 30 à 160 °C', 'Cuire une heure 30 minutes à 160 degrés Celsius'],
  ['fr', 'Cuire entre 8 et 10 mn, th. 6', 'Cuire entre 8 et 10 minutes, thermostat 6'],
  ['fr', "Attendre un quart d'heure", "Attendre un quart d'heure"],
  ['fr', "Attendre 1/4 d'heure", 'Attendre 15 minutes'],
  ['es', 'Hornea 45 min-1 h a 200 ºC', 'Hornea 45 minutos a una hora a 200 grados centígrados'],
  ['es', 'Cocina de 2 a 3 minutos', 'Cocina de 2 a 3 minutos'],
])('%s: %s', (language, text, spoken) => {
  expect(spokenText(text, language)).toBe(spoken);
});
