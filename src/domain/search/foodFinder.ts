import type {Lexicon} from '../ingredients/types';
import type {Language} from '../language';
import {FOOD_GROUPS, type FoodGroup} from '../recipes/tags';
import {createFinder} from './finder';

const MOST_INGREDIENTS = 8;

interface Foods {
  groups: FoodGroup[];
  ingredientIds: string[];
}

/** Offers the best match's groups too, since someone who types "milk" may mean all dairy. */
export const foodFinder = (
  lexicon: Lexicon,
  language: Language,
  groupName: (group: FoodGroup) => string,
): ((query: string) => Foods) => {
  const findGroups = createFinder([...FOOD_GROUPS], (group) => ({
    name: [groupName(group)],
    origin: [],
    details: [],
  }));
  const findIngredients = createFinder(Object.values(lexicon), ({name, aliases = []}) => ({
    name: [name[language].one, name[language].other],
    origin: [],
    details: language === 'en' ? aliases : [],
  }));

  return (query) => {
    const entries = findIngredients(query);
    const groups = [...new Set([...findGroups(query), ...(entries[0]?.contains ?? [])])];
    // Of "Eggs" the group and "eggs" the ingredient, the group leaves out more.
    const taken = groups.map((group) => groupName(group).toLowerCase());
    const others = entries.filter(
      ({name}) => !taken.includes(name[language].one) && !taken.includes(name[language].other),
    );
    return {groups, ingredientIds: others.slice(0, MOST_INGREDIENTS).map(({id}) => id)};
  };
};
