import {brokenLimit, parseReply} from '../../domain/online/reply';
import {wait} from '../../domain/wait';
import {transport} from './transport';
import type {RecipeSource} from './types';

export const createHttpSource = (baseURL: string, timeout?: number): RecipeSource => ({
  fetchRecipes: async (mealType) => {
    const {data} = await transport.get<Uint8Array>('/recipes', {
      baseURL,
      params: {mealType},
      headers: {Accept: 'application/json'},
      timeout,
    });
    const text = new TextDecoder().decode(data);
    const records = parseReply(text);
    // Each of these takes a few frames on a large reply, so the screen gets a turn between them.
    await wait(0);
    const broken = brokenLimit(text, records);
    if (broken) throw new Error(broken);
    await wait(0);
    return records;
  },
});
