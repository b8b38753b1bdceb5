import {randomUUID} from 'expo-crypto';
import {useCallback, useEffect, useRef, useState} from 'react';

import {landingTick} from '../../device/haptics';
import type {Deal} from '../../domain/spin/deal';
import {drawSlice} from '../../domain/spin/slices';
import type {SpinSession} from '../../domain/spin/spinSession';
import {recordSpin} from '../../redux/features/picks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {useWheelMotion, type WheelMotion} from './useWheelMotion';

/** A wheel that has been turned by hand has no winner. */
type Outcome = {state: 'spinning'} | {state: 'turned'} | {state: 'landed'; slice: number};

const SPINNING: Outcome = {state: 'spinning'};

/** Spins each new deal on arrival, draws the winners, and keeps the record of it. */
export const useSpin = (deal: Deal): {outcome: Outcome; motion: WheelMotion} => {
  const dispatch = useAppDispatch();
  const [latest, setLatest] = useState<{deal: Deal; outcome: Outcome}>({deal, outcome: SPINNING});
  const session = useRef<SpinSession | null>(null);

  const onStart = useCallback(() => {
    setLatest((before) => (before.outcome === SPINNING ? before : {deal, outcome: SPINNING}));
    session.current = {
      ...deal.table.picks,
      id: randomUUID(),
      candidateIds: deal.candidates.map(({id}) => id),
      resultId: null,
      createdAt: Date.now(),
    };
    void dispatch(recordSpin(session.current));
  }, [deal, dispatch]);

  const onLand = useCallback(
    (slice: number) => {
      setLatest({deal, outcome: {state: 'landed', slice}});
      landingTick();
      const resultId = deal.slices[slice]?.id ?? null;
      if (session.current) void dispatch(recordSpin({...session.current, resultId}));
    },
    [deal, dispatch],
  );

  const onTurn = useCallback(() => setLatest({deal, outcome: {state: 'turned'}}), [deal]);

  const motion = useWheelMotion({sliceCount: deal.slices.length, onStart, onLand, onTurn});
  const outcome = latest.deal === deal ? latest.outcome : SPINNING;

  useEffect(() => {
    motion.spinTo(drawSlice(deal.slices, null, Math.random));
  }, [deal, motion]);

  useEffect(() => {
    if (outcome.state !== 'landed') return;
    motion.load(drawSlice(deal.slices, deal.slices[outcome.slice]?.id ?? null, Math.random));
  }, [deal, motion, outcome]);

  return {outcome, motion};
};
