import type {Translated} from '../../language';

/** What the words in an ingredient's name do. Each list is separated by spaces. */
export interface NameWords {
  /** Where the noun that says what a thing is stands: "chicken *stock*", "*caldo* de pollo". */
  head: 'first' | 'last';
  /** Replacements that give a singular and its plural one spelling. */
  stemming: [RegExp, string][];
  links: string;
  /** Describe an ingredient without naming one. */
  qualities: string;
  /** Too general to name an ingredient, so the next noun does: "bay *leaf*". */
  shapes: string;
  /** Name an ingredient, and so does the next noun: "chicken *thighs*". */
  parts: string;
  /** Turn the noun beside them into another ingredient: "chicken *stock*". */
  products: string;
  /** Of several ingredients that share a word, mark the one that the word alone means. */
  everyday: string;
}

export const NAME_WORDS: Translated<NameWords> = {
  en: {
    head: 'last',
    stemming: [
      [/é/g, 'e'],
      [/è/g, 'e'],
      [/ñ/g, 'n'],
      [/(?<!s)s$/, ''],
      [/(?<=o|i|ch|sh|ss|x)e$/, ''],
      [/y$/, 'i'],
      [/ve$/, 'f'],
      [/ll/, 'l'],
      [/ghurt/, 'gurt'],
    ],
    links: 'of and or in with for to the a',
    qualities: `fresh freshly dried dry frozen canned tinned ground minced chopped sliced diced grated
      shredded crushed cooked raw whole large small medium hot cold warm boiling red green yellow
      black white brown dark light sweet plain boneless skinless unsalted salted smoked roasted
      toasted ripe baby extra soft mixed baking free range`,
    shapes: `leaf sprig slice stick stalk clove cube sheet piece wedge bulb head pod root powder seed
      flake extract essence paste purée sauce mix seasoning half chunk floret meat ball flesh shape log`,
    parts: `thigh breast leg wing drumstick fillet steak chop shoulder loin tenderloin shank belly
      chuck brisket mince yolk juice zest peel cheese pasta noodle lettuce mushroom sausage chip
      liqueur whiskey bitters pepper`,
    products: 'stock broth bouillon oil vinegar paste purée sauce powder syrup',
    everyday: 'black olive vegetable plain purpose caster granulated',
  },
  fr: {
    head: 'first',
    stemming: [
      [/œ/g, 'oe'],
      // Pasta is not dough.
      [/(?<!^pâte)[sx]$/, ''],
    ],
    links: 'de d du des la le l à au aux en et ou pour sans non',
    qualities: `petit petite gros grosse frais fraîche sec sèche séché séchée moulu moulue haché
      hachée cuit cuite entier entière blanche noir noire rouge vert verte haut`,
    shapes: `feuille brin tranche branche bâton gousse cube morceau bulbe tête tige étoile graine grain
      poudre flocon extrait pâte purée sauce chair cerneau pépite bouquet botte bûche`,
    parts: `cuisse aile pilon filet pavé steak côte épaule paleron escalope jus zeste fromage semoule
      vermicelle nouille piment laitue jaune blanc`,
    products: 'bouillon fond fumet huile vinaigre concentré sauce sirop',
    everyday: 'olive',
  },
  es: {
    head: 'first',
    stemming: [
      [/^(..[ln])es$/, '$1'],
      [/s$/, ''],
      [/(?<=...[lnrjdc]|jí)e$/, ''],
      [/c$/, 'z'],
      [/ón$/, 'on'],
      [/ín$/, 'in'],
    ],
    links: 'de del la el al a en y o con sin para',
    qualities: `fresco fresca seco seca molido molida picado picada cocido cocida entero entera blanco
      blanca negro negra rojo roja verde amarillo grande pequeño pequeña`,
    shapes: `hoja rama ramita loncha rebanada rodaja diente pastilla trozo bulbo cabeza tallo vaina
      semilla grano polvo copo extracto esencia puré salsa pepita lámina hebra cubito barra pasta mezcla`,
    parts: `pechuga muslo contramuslo alita filete lomo solomillo chuleta paleta paletilla aguja carne
      yema clara zumo jugo ralladura queso fideo alga chile`,
    products: 'caldo fumet aceite vinagre concentrado salsa sirope',
    everyday: 'oliva',
  },
};
