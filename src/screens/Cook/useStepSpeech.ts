import i18next from 'i18next';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';

import {isReading, read, stopReading, watchReading} from '../../device/speech';
import type {Cook} from '../../domain/cooking/cook';
import {scaledLines} from '../../domain/cooking/scaledLines';
import type {Language} from '../../domain/language';
import type {Recipe} from '../../domain/recipes/types';
import {showTemperatures} from '../../domain/steps/showTemperatures';
import {spokenText} from '../../domain/steps/spokenText';
import {cookChanged} from '../../redux/features/cooks/slice';
import {selectCookRecipe} from '../../redux/features/recipes/useRecipe';
import {useAppStore} from '../../redux/hooks';

interface Options {
  recipe: Recipe;
  step: number;
  cook: Cook;
  /** False once the cook has finished or another screen is in front. */
  active: boolean;
}

export interface StepSpeech {
  speaking: boolean;
  /** The device has no voice for the recipe's language. */
  fellBack: boolean;
  autoRead: boolean;
  setAutoRead: (on: boolean) => void;
  toggle: () => void;
}

export const useStepSpeech = ({recipe, step, cook, active}: Options): StepSpeech => {
  const store = useAppStore();
  const {id, servings, autoRead} = cook;
  const setAutoRead = (on: boolean): void => void store.dispatch(cookChanged({id, autoRead: on}));
  const speaking = useSyncExternalStore(watchReading, isReading);
  const [fellBack, setFellBack] = useState(false);

  const start = (withAmounts: boolean): void => {
    const {units, speechRate} = store.getState().settings;
    const textIn = (language: Language): string => {
      setFellBack(language !== recipe.language);
      const spoken = selectCookRecipe(store.getState(), cook, language) ?? recipe;
      const {text = '', uses = []} = spoken.steps[step] ?? {};
      const lines = withAmounts
        ? scaledLines(spoken, {servings, units}, uses).map((line) => line.text)
        : [];
      const amounts =
        lines.length > 0
          ? ` ${i18next.t('cook.youNeed', {lng: language, list: lines.join('; ')})}`
          : '';
      return spokenText(showTemperatures(text, language, units) + amounts, language);
    };

    void read({language: recipe.language, rate: speechRate, textIn});
  };

  const onArrival = useEffectEvent(() => {
    if (autoRead && active) start(true);
  });
  useEffect(() => {
    onArrival();
    return stopReading;
  }, [active, autoRead, step]);

  return {
    speaking,
    fellBack,
    autoRead,
    setAutoRead,
    toggle: () => (speaking ? stopReading() : start(false)),
  };
};
