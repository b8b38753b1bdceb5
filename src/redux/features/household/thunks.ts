import {createAction} from '@reduxjs/toolkit';
import {t} from 'i18next';

import type {Household, Settings} from '../../../domain/settings/settings';
import type {Service} from '../../services';
import type {AppThunk} from '../../store';
import {messageChanged} from '../app/slice';
import {selectRecipesById} from '../recipes/summaries';
import {updateSetting} from '../settings/thunks';

export type ListName = Exclude<keyof Household, 'people' | 'diet'>;

export const setListed = <Name extends ListName>(
  name: Name,
  item: Household[Name][number],
  listed: boolean,
): AppThunk<Promise<boolean>> =>
  updateSetting(name, (items: string[]) => {
    const others = items.filter((other) => other !== item);
    return (listed ? [...others, item] : others) as Settings[Name];
  });

/** Keeps a dish off every wheel, and offers to undo that. */
export const hideRecipe =
  (recipeId: string): AppThunk =>
  async (dispatch, getState) => {
    if (!(await dispatch(setListed('hiddenRecipeIds', recipeId, true)))) return;
    const title = selectRecipesById(getState()).get(recipeId)?.title;
    dispatch(
      messageChanged({text: t('household.nowHidden', {title}), undo: hidingUndone(recipeId)}),
    );
  };

const hidingUndone = createAction<string>('household/hidingUndone');

/** A message holds a plain action, and this turns it into a write. */
export const restoreOnUndo: Service = (startListening) =>
  startListening({
    actionCreator: hidingUndone,
    effect: ({payload}, {dispatch}) => void dispatch(setListed('hiddenRecipeIds', payload, false)),
  });
