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
  /** Only for a language whose cooks use both scales without naming them. */
  scaleHints?: {
    /** Near a value from 100 to 250, these mean Fahrenheit: no roast is 160 °C inside. */
    gentle: string;
    baking: string;
    frying: string;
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
    restatements: 'or about approx',
    otherDegrees: 'angle angles proof',
    turns: 'turn turning turned rotate rotating rotated spin twist flip',
    scaleHints: {
      gentle: `thermometer internal internally registers reads reaches inside center centre water milk
        warm lukewarm smoker`,
      baking: 'oven preheat preheated bake baked baking roast fan conventional',
      frying: 'oil fry fryer',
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
  },
};
