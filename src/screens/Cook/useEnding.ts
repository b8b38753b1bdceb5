import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {Cook} from '../../domain/cooking/cook';
import {goHome} from '../../navigation/routes';
import {selectNextCookId} from '../../redux/features/cooks/selectors';
import {finishCook} from '../../redux/features/cooks/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

export interface Ending {
  isFinished: boolean;
  isRating: boolean;
  hasNextDish: boolean;
  finish: () => void;
  /** To the next dish that is under way, or else Home. */
  moveOn: () => void;
}

export const useEnding = ({id, stage}: Cook, onShowDish: (cookId: string) => void): Ending => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const nextId = useAppSelector((state) => selectNextCookId(state, id));
  const [ratingId, setRatingId] = useState<string | null>(null);
  // A timer has led to another dish, and that skips the rating.
  if (ratingId !== null && ratingId !== id) setRatingId(null);

  return {
    isFinished: stage === 'finished',
    isRating: ratingId === id,
    hasNextDish: nextId !== undefined,
    finish: () => void dispatch(finishCook(id)).then((logged) => logged && setRatingId(id)),
    moveOn: () => (nextId === undefined ? goHome(navigation) : onShowDish(nextId)),
  };
};
