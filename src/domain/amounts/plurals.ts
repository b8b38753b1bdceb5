import {wordSet} from './patterns';

const IRREGULAR: [one: string, other: string][] = [
  ['leaf', 'leaves'],
  ['loaf', 'loaves'],
  ['half', 'halves'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['tomato', 'tomatoes'],
  ['potato', 'potatoes'],
  ['mango', 'mangoes'],
  ['cookie', 'cookies'],
  ['brownie', 'brownies'],
  ['smoothie', 'smoothies'],
  ['pie', 'pies'],
  ['brioche', 'brioches'],
  ['quiche', 'quiches'],
  ['goose', 'geese'],
  ['foot', 'feet'],
];
const PLURALS = new Map(IRREGULAR);
const SINGULARS = new Map([
  ...IRREGULAR.map(([one, other]): [string, string] => [other, one]),
  ['chilis', 'chili'],
  ['chillis', 'chilli'],
  ['yolkes', 'yolk'],
]);

const INVARIABLE = wordSet(`
  allspice anise asparagus bacon basil bass beef bitters bread broccoli butter cardamom celery cheese
  choi choy cinnamon cod coriander corn couscous cream dozen fennel fish flour garlic ginger haddock
  ham hummus ice juice lamb lemongrass mackerel milk mint molasses monkfish mozzarella oil parsley
  pastry pork rice rosemary sage salmon salt schnapps shrimp spinach squash squid stock sugar
  sweetcorn thyme tofu trout tuna vanilla water zest zucchini
  coffee dough paste powder pulp salsa sauce syrup yoghurt yogurt`);

/** Takes and gives one word in lower case. */
export const singularOf = (word: string): string => {
  if (!word.endsWith('s') || INVARIABLE.has(word) || /(?:ss|us|'s)$/.test(word)) {
    return SINGULARS.get(word) ?? word;
  }
  return (
    SINGULARS.get(word) ??
    word.replace(
      /(?:(ch|sh|ss|x)es|(i)es|s)$/,
      (_, hiss?: string, i?: string) => hiss ?? (i ? 'y' : ''),
    )
  );
};

export const pluralOf = (singular: string): string => {
  const irregular = PLURALS.get(singular);
  if (irregular) return irregular;
  if (INVARIABLE.has(singular)) return singular;
  if (/[^aeiou]y$/.test(singular)) return `${singular.slice(0, -1)}ies`;
  return /(?:ch|sh|s|x)$/.test(singular) ? `${singular}es` : `${singular}s`;
};
