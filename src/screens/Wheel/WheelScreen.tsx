import {type ReactElement, useState} from 'react';

import type {MealType} from '../../domain/recipes/tags';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Deal} from '../../domain/spin/deal';
import {useWords} from '../../i18n/useWords';
import type {StackProps, StackRoutes} from '../../navigation/routes';
import {selectFavoriteRecipes, selectMealRecipes} from '../../redux/features/picks/selectors';
import {dealWheel} from '../../redux/features/picks/thunks';
import {selectFoundRecipes} from '../../redux/features/search/selectors';
import {useAppDispatch, useAppStore} from '../../redux/hooks';
import type {RootState} from '../../redux/store';
import {NothingFits} from './NothingFits';
import {OnlyDish} from './OnlyDish';
import {Spinner} from './Spinner';
import type {Visit} from './visit';

const ownListOf = (state: RootState, params: StackRoutes['Wheel']): RecipeSummary[] | undefined => {
  if (params?.of === 'favorites') return selectFavoriteRecipes(state);
  // A link may leave the query out.
  return params?.of === 'search' ? selectFoundRecipes(state, params.query ?? '') : undefined;
};

export const WheelScreen = ({navigation, route: {params}}: StackProps<'Wheel'>): ReactElement => {
  const {t} = useWords();
  const store = useAppStore();
  const dispatch = useAppDispatch();

  const dealNow = (): {ownList?: RecipeSummary[]; mealType: MealType; deal: Deal} => {
    const state = store.getState();
    const ownList = ownListOf(state, params);
    return {ownList, mealType: state.picks.mealType, deal: dispatch(dealWheel(ownList))};
  };
  const [{ownList, mealType, deal}, setDealt] = useState(dealNow);

  const listName = params?.of === 'search' ? t('search.bar') : t('wheel.favorites');
  const {vibe} = deal.setup.picks;
  const visit: Visit = {
    title: ownList ? listName : t(`mealType.${mealType}`),
    mealType,
    isFromHome: !ownList,
    viewRecipe: (id) =>
      navigation.navigate('Recipe', {id, ...(!ownList && {mealType}), ...(vibe && {vibe})}),
  };

  const [first, second] = deal.candidates;
  if (!first) {
    return (
      <NothingFits
        title={visit.title}
        selectRecipes={(state) => ownListOf(state, params) ?? selectMealRecipes(state)}
        onFits={() => setDealt(dealNow())}
      />
    );
  }
  return second ? (
    <Spinner first={deal} visit={visit} />
  ) : (
    <OnlyDish deal={deal} recipe={first} visit={visit} />
  );
};
