import {system} from './system';

/** A record in the backend's shape. */
export const record = (id, fields = {}) => ({
  id,
  title: `Bean pot ${id}`,
  category: 'Vegetarian',
  area: 'Italian',
  instructions: 'Rinse the beans.\nSimmer the beans for 20 minutes.',
  ingredients: [{name: 'beans', measure: '2 cups'}],
  ...fields,
});

export const backend = {
  /** By meal type: the records, or a promise of them, or the error that the fetch ends in. */
  replies: {},

  /** Keeps the reply back until the returned function is called with it. */
  delay(mealType) {
    let answer;
    backend.replies[mealType] = new Promise((resolve) => (answer = resolve));
    return answer;
  },

  reset: () => void (backend.replies = {}),
};

export const recipeSource = {
  fetchRecipes: async (mealType) => {
    if (!system.connected) throw new Error('Network Error');
    const reply = backend.replies[mealType] ?? [];
    if (reply instanceof Error) throw reply;
    return reply;
  },
};
