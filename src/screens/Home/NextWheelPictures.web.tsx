import {useEffect} from 'react';

import {preloadPictures} from '../../device/dishPictures';
import {selectEligibleRecipes} from '../../redux/features/picks/selectors';
import {dealWheel} from '../../redux/features/picks/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

/** Long enough to stay out of the way of the tap that changed the picks. */
const SETTLE_MS = 200;

/** Loads the pictures of the wheel that Spin would deal, so that no slice starts blank. */
export const NextWheelPictures = (): null => {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => state.app.stage === 'complete');
  const picks = useAppSelector((state) => state.picks);
  const recipes = useAppSelector(selectEligibleRecipes);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timeout = setTimeout(() => preloadPictures(dispatch(dealWheel()).candidates), SETTLE_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, isLoaded, picks, recipes]);

  return null;
};
