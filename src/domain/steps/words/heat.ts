import type {Translated} from '../../language';

/** Each list is separated by spaces. Case and accents do not matter. */
export interface HeatWords {
  degrees: string;
  celsius: string;
  fahrenheit: string;
  /** Before a number, these show that it is about heat. */
  ovens: string;
  /** Comes right before a temperature that has no degree sign: "oven to 180". */
  prepositions: string;
  /** Names one of the settings in a list such as "200C/180C fan". */
  settings: string;
  /** Brings in the same temperature in the other scale: "180 °C or 350 °F". */
  restatements: string;
  /** Near a number of degrees, these make it an angle or a strength of alcohol. */
  otherDegrees: string;
  /** Before 45, 90, 180 or 360 degrees, these make it a turn. */
  turns: string;
  /** Right before a few degrees, these make them a difference: "will rise 5 °F". */
  changes: string;
  /** May stand between a change and its degrees: "lower the oven *by* 25 °F". */
  by: string;
  /** After a few degrees, these make them a difference too: "20 °C lower". */
  comparisons: string;
  /** Only for a language whose cooks use both scales without naming them. */
  scaleHints?: {
    /** Near a value from 100 to 250, these mean Fahrenheit: no roast is 160 °C inside. */
    gentle: string;
    baking: string;
    frying: string;
    /** These mean that a figure is the food's, even in a pan of oil. */
    inside: string;
    /** With these, a figure that looks like Celsius may be an American's low oven or fridge. */
    doubtful: string;
  };
}

const FAHRENHEIT = 'fahrenheit farenheit fahrenheits farenheits farenheight fahr';

export const HEAT_WORDS: Translated<HeatWords> = {
  en: {
    degrees: 'degree degrees deg degs degress',
    celsius: 'celsius celcius centigrade',
    fahrenheit: FAHRENHEIT,
    ovens: 'oven preheat preheated heat bake roast temperature temp fryer down up',
    prepositions: 'to at on',
    settings: 'fan forced conventional convection',
    restatements: 'or about approx approximately around roughly',
    otherDegrees: 'angle angles angled incision diagonal proof knife blade tilt slant bias',
    turns: 'turn turning turned rotate rotating rotated spin twist flip',
    changes:
      'rise rises raise increase increases decrease reduce lower drop climb another additional',
    by: 'by',
    comparisons: 'higher lower hotter cooler warmer more less above below',
    scaleHints: {
      gentle: `thermometer internal internally registers reads reaches inside center centre water milk
        warm lukewarm smoker`,
      baking: 'oven preheat preheated bake baked baking roast fan conventional',
      frying: 'oil fry fryer',
      inside: 'internal internally thickest',
      doubtful: `lowest keep hold overnight meringue meringues dry dehydrate jars sterilize sterilise
        chill refrigerate refrigerator fridge ice`,
    },
  },
  fr: {
    degrees: 'degré degrés deg dégrés',
    celsius: 'celsius celcius centigrades',
    fahrenheit: FAHRENHEIT,
    ovens: `four préchauffer préchauffez préchauffe préchauffé enfourner enfournez cuire cuisson
      température thermostat chauffer chauffez`,
    prepositions: 'à sur four thermostat th',
    settings: 'ventilé',
    restatements: 'ou soit environ',
    otherDegrees: 'angle alcool rhum vodka baumé',
    turns: 'tourner tournez tournant tour pivoter pivotez incliner inclinez incliné',
    changes:
      'baisser baissez réduire réduisez diminuer diminuez augmenter augmentez enlever enlevez',
    by: 'de',
    comparisons: 'moins plus',
  },
  es: {
    degrees: 'grado grados',
    celsius: 'celsius celcius centígrados centígrado',
    fahrenheit: FAHRENHEIT,
    ovens: `horno hornear hornea horneamos hornee precalentar precalienta precalentamos precaliente
      precalentado temperatura temp freidora`,
    prepositions: 'a',
    settings: 'ventilador',
    restatements: 'o unos',
    otherDegrees: 'ángulo alcohol alcohólicos',
    turns: 'gira girar giramos girando gírala gíralo rota rotar inclina inclinado',
    changes: 'baja bajar bajamos reduce reducir sube subir subimos aumenta aumentar resta restar',
    by: 'en horno temperatura',
    comparisons: 'menos',
  },
};
