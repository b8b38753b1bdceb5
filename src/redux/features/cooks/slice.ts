import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {type Cook, isUnderWay, MAX_DISHES} from '../../../domain/cooking/cook';
import {dataCleared, opened} from '../../lifecycle';
import {mealLogged} from '../history/slice';

type Change<Details> = {id: string} & Details;
type Stamped<Details> = PayloadAction<Change<Details> & {now: number}>;

interface Changing<Details> {
  prepare: (change: Change<Details>) => Pick<Stamped<Details>, 'payload'>;
  reducer: (cooks: Cook[], action: Stamped<Details>) => void;
}

/** A reducer for one cook, which also marks it as just used. */
const changing = <Details>(
  change: (cook: Cook, details: Details, cooks: Cook[]) => void,
): Changing<Details> => ({
  prepare: (details) => ({payload: {...details, now: Date.now()}}),
  reducer: (cooks, {payload}) => {
    const cook = cooks.find(({id}) => id === payload.id);
    if (!cook) return;
    change(cook, payload, cooks);
    cook.updatedAt = payload.now;
  },
});

/** In the order that they were begun. */
export const cooksSlice = createSlice({
  name: 'cooks',
  initialState: [] as Cook[],
  reducers: {
    cookBegan: (cooks, {payload}: PayloadAction<Cook>) => void cooks.push(payload),
    cooksDropped: (cooks, {payload}: PayloadAction<string[]>) =>
      cooks.filter(({id}) => !payload.includes(id)),
    cookChanged: changing<Partial<Pick<Cook, 'step' | 'servings' | 'autoRead'>>>(
      (cook, {step = cook.step, servings = cook.servings, autoRead = cook.autoRead}) =>
        Object.assign(cook, {step, servings, autoRead}),
    ),
    /** Relative, so that taps quicker than a render all count. */
    pageTurned: changing<{by: number; stepCount: number}>((cook, {by, stepCount}) => {
      const last = stepCount - 1;
      cook.step = Math.max(0, Math.min(Math.min(cook.step, last) + by, last));
    }),
    tickToggled: changing<{order: number}>((cook, {order}) => {
      const others = cook.ticked.filter((one) => one !== order);
      cook.ticked = others.length < cook.ticked.length ? others : [...others, order];
    }),
    cookDiscarded: changing<object>((cook) => {
      if (isUnderWay(cook)) cook.stage = 'discarded';
    }),
    cookRestored: changing<object>((cook, _, cooks) => {
      if (cook.stage === 'discarded' && cooks.filter(isUnderWay).length < MAX_DISHES)
        cook.stage = 'cooking';
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(opened, (_, {payload}) => payload.cooks)
      .addCase(mealLogged, (cooks, {payload}) => {
        const cook = cooks.find(({id}) => id === payload.id);
        if (cook) cook.stage = 'finished';
      })
      .addCase(dataCleared, () => []),
});

export const {
  cookBegan,
  cooksDropped,
  cookChanged,
  pageTurned,
  tickToggled,
  cookDiscarded,
  cookRestored,
} = cooksSlice.actions;
