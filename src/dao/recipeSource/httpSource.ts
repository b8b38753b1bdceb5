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
    // Each of these takes a few frames on a large reply, so the screen gets a turn between them.
    const text = new TextDecoder().decode(data);
    await wait(0);
    const records = parseReply(text);
    await wait(0);
    const broken = brokenLimit(text, records);
    if (broken) throw new Error(broken);
    await wait(0);
    return records;
  },
});
