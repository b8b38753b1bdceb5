import {wordSet} from './patterns';
import {singularOf} from './plurals';

// The English words of online measures, apart from the units. Nouns are singular.

export const NUMBER_WORDS: Record<string, string> = {
  one: '1',
  two: '2',
  three: '3',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  eight: '8',
  nine: '9',
  ten: '10',
  eleven: '11',
  twelve: '12',
  dozen: '12',
  'a dozen': '12',
  'half a dozen': '6',
  half: '1/2',
  'a half': '1/2',
  'one half': '1/2',
  'one and a half': '1 1/2',
  'two and a half': '2 1/2',
  'a third': '1/3',
  'one third': '1/3',
  'two thirds': '2/3',
  quarter: '1/4',
  'a quarter': '1/4',
  'one quarter': '1/4',
  'three quarters': '3/4',
  'one fourth': '1/4',
  'three fourths': '3/4',
  'an eighth': '1/8',
  'one eighth': '1/8',
};

/** Stand between a number and its unit: "2 heaped tbsp". */
export const FILL_WORDS = wordSet(
  'heaped heaping level round rounded scant generous good full packed large big small us metric liquid',
);

/** Sold in a fixed size, which never scales. */
export const CONTAINERS = wordSet(`
  bag block bottle box can carton container envelope jar pack package packet pkg pot pouch punnet
  sachet tin tub tube`);

/** Counted in place of the ingredient and named before it: "2 cloves garlic". */
export const PORTIONS = wordSet(`
  ${[...CONTAINERS].join(' ')} ball bar bulb bunch chunk clove cube dash dollop dozen drizzle drop
  dusting ear fifth glass grating grind handful handfull head jigger knob ladle link loaf measure mug
  part piece pinch rack rasher rib scoop sheet shot slice splash spoon spoonful sprig sprinkle
  sprinkling square squeeze stalk stem stick strip twist`);

/** Counted in place of the ingredient and named after it: "2 lime wedges". */
export const PARTS = wordSet(`
  breast chop fillet floret half leaf leg pod quarter ring shaving spear steak tail thigh tip wedge
  wing yolk`);

/** Of the parts, those that are bought by the weight of each. */
export const CUTS = wordSet('breast chop cutlet filet fillet steak');

/** Nobody divides one. */
export const WHOLE_PORTIONS = wordSet('leaf pod sprig');

/** The last word of a name that the lexicon does not know, where it shows how it is measured. */
export const LIQUIDS = wordSet(`
  ale beer bourbon brandy broth buttermilk champagne cider coke cola cream gin guinness juice lager
  lemonade liqueur milk oil port prosecco rum sake sherry tequila
  soda stock stout vinegar vodka water whiskey whisky wine`);
export const SOLIDS = wordSet(`
  crumb flake flour herb leaf masala meal paste pepper powder rub salt seasoning seed spice starch
  sugar yeast zest`);

/** Preparations that do not end in "ed". */
const IRREGULAR_PREPARATIONS = wordSet('beaten broken cut split torn');

/** End in "ed" but describe what is bought, so they stay before the name. */
const BOUGHT_STATES = wordSet(`
  aged blended candied canned cured dried pickled red salted seed skimmed sized smoked sweetened
  tinned unsalted unsweetened unwaxed`);

/** Open a remark, which follows the name: "to serve", "for frying". */
export const REMARK_OPENERS = wordSet(`
  + about as at each for from garnish if in into juice on optional over per plus to topping when with
  zest`);

/** Open a remark that needs no comma: "salt to taste", "lemon or lime". */
export const RUN_ON_OPENERS = wordSet('+ as for or to');

/** Are neither preparations nor portions, but are sure not to be proper nouns. */
const COMMON_WORDS = wordSet(`
  a add and approx around big black boiling cold fill fine float fresh frozen fry full green ground
  hot large long medium of or small strong taste serve glaze frying greasing brushing the thick thin thumb
  top up warm white whole`);

/** A word of a line as the lists above have it. */
export const nounOf = (word: string): string => singularOf(word.toLowerCase().replace(/[.,]$/, ''));

export const namesContainer = (text: string): boolean =>
  text.split(/[^a-z]+/i).some((word) => CONTAINERS.has(nounOf(word)));

export const isCountedNoun = (word: string): boolean =>
  PORTIONS.has(nounOf(word)) || PARTS.has(nounOf(word));

// The rest take a word in lower case.

export const isAdverb = (word: string): boolean =>
  /[a-z]{3}ly,?$/.test(word) && !/^(?:curly|belly|jelly)/.test(word);

export const isPreparation = (word: string): boolean => {
  const bare = word.replace(/,$/, '');
  return (
    IRREGULAR_PREPARATIONS.has(bare) || (/^[a-z]{2,}[^e]ed$/.test(bare) && !BOUGHT_STATES.has(bare))
  );
};

export const isDescription = (word: string): boolean =>
  COMMON_WORDS.has(word) ||
  /^(?:optional|only|raw|ripe|soft|room|temperature|each)$/.test(word) ||
  isPreparation(word) ||
  isAdverb(word);

/** Sure not to be a proper noun. */
export const isCommonWord = (word: string): boolean =>
  isDescription(word) || isCountedNoun(word) || BOUGHT_STATES.has(word) || REMARK_OPENERS.has(word);
