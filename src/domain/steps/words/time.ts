import type {Translated} from '../../language';

/** Each list is separated by spaces. Case and accents do not matter. */
export interface TimeWords {
  /** The names of each unit, by its length in seconds, common misspellings included. */
  units: Record<number, string>;
  /** Abbreviations that mean a unit only after digits. */
  symbols: Record<number, string>;
  numbers: Record<number, string>;
  /** Mean one, except before "second", which is then an ordinal. */
  articles: string;
  /** Multiply the number before them, or stand alone: "three quarters", "une dizaine". */
  multiples: Record<number, string>;
  /** May stand between a number and its unit. */
  fillers: string;
  /** May stand between a multiple and its unit: "half of an hour". */
  links: string;
  /** After a comma or a stop, marks a new time: "1 hour, 10 minutes before the end…". */
  before: string;
  /** After a would-be time, these make it the name of something: "2 minute steaks". */
  notBefore: string;
  /** "A 10-minute rest" is a time only before one of these: "5-minute rice" is a name. */
  activities: string;
  /** Brings in a time that has just been given: "Rest 10 minutes. *After* 10 minutes, slice." */
  after: string;
  /** Makes it a new time after all. */
  more: string;
}

export const TIME_WORDS: Translated<TimeWords> = {
  en: {
    units: {
      1: 'second seconds sec secs',
      60: 'minute minutes min mins minuts minuets mintues minites mintes mnts mts',
      3600: 'hour hours hr hrs',
    },
    symbols: {1: 's', 60: 'm', 3600: 'h'},
    // prettier-ignore
    numbers: {
      1: 'one', 2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight',
      9: 'nine', 10: 'ten', 11: 'eleven', 12: 'twelve', 13: 'thirteen', 14: 'fourteen',
      15: 'fifteen', 16: 'sixteen', 17: 'seventeen', 18: 'eighteen', 19: 'nineteen', 20: 'twenty',
      30: 'thirty', 40: 'forty fourty', 50: 'fifty', 60: 'sixty', 70: 'seventy', 80: 'eighty',
      90: 'ninety',
    },
    articles: 'a an another every each',
    multiples: {0.25: 'quarter quarters', 0.5: 'half', 12: 'dozen'},
    fillers:
      '- + more further additional extra full good whole total final long solid quick ish or so',
    links: 'of a an',
    before: 'before',
    notBefore: 'steak steaks amount quantity',
    activities: `bake blast blitz boil break burst bursts chill cook cool increment increments interval
      intervals mark pause period periods poach proof prove pulse pulses rest rise roast sear session
      shake simmer soak spurts steam steep stint stints stir time timer wait
      and or then until`,
    after: 'after once when',
    more: 'another further more',
  },
  fr: {
    units: {
      1: 'seconde secondes second seconds sec secs',
      60: 'minute minutes min mins mn mns mnt mnts minuts',
      3600: 'heure heures hr hrs',
    },
    symbols: {1: 's', 60: "m '", 3600: 'h'},
    // prettier-ignore
    numbers: {
      1: 'une', 2: 'deux', 3: 'trois', 4: 'quatre', 5: 'cinq', 6: 'six', 7: 'sept', 8: 'huit',
      9: 'neuf', 10: 'dix', 11: 'onze', 12: 'douze', 13: 'treize', 14: 'quatorze', 15: 'quinze',
      16: 'seize', 20: 'vingt', 30: 'trente', 40: 'quarante', 50: 'cinquante', 60: 'soixante',
    },
    articles: 'un une chaque',
    // prettier-ignore
    multiples: {
      0.25: 'quart quarts', 0.5: 'demi demie', 1: 'aine zaine taine',
      10: 'dizaine dizaines dixaine disaine', 12: 'douzaine douzaines', 15: 'quinzaine quinzaines',
      20: 'vingtaine vingtaines', 30: 'trentaine trentaines', 40: 'quarantaine quarantaines',
      50: 'cinquantaine cinquantaines',
    },
    fillers: `- bon bons bonne bonnes petit petits petite petites gros grosse grosses autre autres
      dernières premières longues tout toute toutes`,
    links: "de d '",
    before: 'avant',
    notBefore: 'fois couche pâte',
    activities: '',
    after: 'après bout',
    more: 'autres plus',
  },
  es: {
    units: {
      1: 'segundo segundos segunditos seg segs sg sec',
      60: 'minuto minutos minutito minutitos minutillos min mins mn mnts minuts minutes mintuos',
      3600: 'hora horas horita horitas hr hrs hs',
    },
    symbols: {1: 's', 60: "m '", 3600: 'h'},
    // prettier-ignore
    numbers: {
      1: 'uno un', 2: 'dos', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete', 8: 'ocho',
      9: 'nueve', 10: 'diez', 11: 'once', 12: 'doce', 13: 'trece', 14: 'catorce', 15: 'quince',
      16: 'dieciséis', 17: 'diecisiete', 18: 'dieciocho', 19: 'diecinueve', 20: 'veinte',
      21: 'veintiún', 22: 'veintidós', 23: 'veintitrés', 24: 'veinticuatro', 25: 'veinticinco',
      26: 'veintiséis', 27: 'veintisiete', 28: 'veintiocho', 29: 'veintinueve', 30: 'treinta',
      40: 'cuarenta', 50: 'cincuenta', 60: 'sesenta', 70: 'setenta', 80: 'ochenta', 90: 'noventa',
    },
    articles: 'un una otro otra cada',
    multiples: {0.25: 'cuarto cuartos cuartito', 0.5: 'medio media', 10: 'decena', 12: 'docena'},
    fillers: '- buen buena buenos buenas largos escasos primeros últimos',
    links: 'de',
    before: 'antes',
    notBefore: 'plato platos',
    activities: '',
    after: 'después pasados pasadas tras transcurridos cabo',
    more: 'otros otras más',
  },
};
