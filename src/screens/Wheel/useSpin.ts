import {useCallback, useEffect, useRef, useState} from 'react';

import {landingTick} from '../../device/haptics';
import type {MealType} from '../../domain/recipes/tags';
import type {Deal} from '../../domain/spin/deal';
import {drawSlice} from '../../domain/spin/slices';
import type {SpinSession} from '../../domain/spin/spinSession';
import {type Target, targetRotation} from '../../domain/spin/wheelAngles';
import {newSession, recordSpin} from '../../redux/features/picks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {useWheelMotion, type WheelMotion} from './useWheelMotion';

interface Round {
  deal: Deal;
  /** Where the deal's first spin ends. */
  opening: Target;
  /** The slice that the last spin ended on, and the one now under the fork. Null during a spin. */
  stop: {won: number; shown: number} | null;
  rest: number;
}

interface Spin extends Omit<Round, 'opening'> {
  motion: WheelMotion;
  spinAgain: () => void;
  play: (deal: Deal) => void;
  /** Records the slice under the fork as the result, although a finger put it there. */
  accept: () => void;
}

const drawTarget = ({slices}: Deal, skippedIds: string[]): Target => ({
  slice: drawSlice(slices, skippedIds, Math.random),
  aim: Math.random(),
});

const openRound = (deal: Deal, skippedIds: string[]): Round => {
  const opening = drawTarget(deal, skippedIds);
  return {deal, opening, stop: null, rest: targetRotation(opening, deal.slices.length)};
};

const idsAt = ({slices}: Deal, ...places: (number | undefined)[]): string[] =>
  places.flatMap((place) => (place === undefined ? [] : (slices[place]?.id ?? [])));

/** Spins each deal on arrival, draws the winners, and keeps the record of it. */
export const useSpin = (first: Deal, mealType: MealType): Spin => {
  const dispatch = useAppDispatch();
  const [round, setRound] = useState(() => openRound(first, []));
  const {deal, opening, stop, rest} = round;
  const sliceCount = deal.slices.length;
  const session = useRef<SpinSession | null>(null);

  // The motion is made from these, so each must keep its identity for the whole deal.
  const record = useCallback(
    (slice?: number) => {
      const [resultId = null] = idsAt(deal, slice);
      if (session.current) void dispatch(recordSpin({...session.current, resultId}));
    },
    [deal, dispatch],
  );

  const onStart = useCallback(
    (target: Target) => {
      const next = targetRotation(target, sliceCount);
      setRound((now) => (now.stop ? {...now, stop: null, rest: next} : now));
      session.current = newSession(deal, mealType);
      record();
    },
    [deal, mealType, record, sliceCount],
  );

  const onLand = useCallback(
    (slice: number) => {
      setRound((now) => (now.deal === deal ? {...now, stop: {won: slice, shown: slice}} : now));
      landingTick();
      record(slice);
    },
    [deal, record],
  );

  const onTurn = useCallback(
    (shown: number) => setRound((now) => (now.stop ? {...now, stop: {...now.stop, shown}} : now)),
    [],
  );

  const onSettle = useCallback(
    (to: number) => setRound((now) => (now.stop ? {...now, rest: to} : now)),
    [],
  );

  const motion = useWheelMotion({sliceCount, onStart, onLand, onTurn, onSettle});

  useEffect(() => {
    motion.start(opening);
  }, [motion, opening]);

  const won = stop?.won;
  useEffect(() => {
    if (won !== undefined) motion.load(drawTarget(deal, idsAt(deal, won)));
  }, [deal, motion, won]);

  const seenIds = idsAt(deal, stop?.shown, won);
  return {
    deal,
    stop,
    rest,
    motion,
    spinAgain: () => motion.spin(drawTarget(deal, seenIds)),
    play: (next) => setRound(openRound(next, seenIds)),
    accept: () => {
      if (stop && stop.shown !== won) record(stop.shown);
    },
  };
};
