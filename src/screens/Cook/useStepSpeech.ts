import i18next from 'i18next';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';

import {isReading, read, stopReading, watchReading} from '../../device/speech';
import {scaledLines} from '../../domain/cooking/scaledLines';
import type {Language} from '../../domain/language';
import type {Recipe} from '../../domain/recipes/types';
import {showTemperatures} from '../../domain/steps/showTemperatures';
import {spokenText} from '../../domain/steps/spokenText';
import {selectRecipe} from '../../redux/features/recipes/useRecipe';
import {useAppStore} from '../../redux/hooks';

interface Options {
  recipe: Recipe;
  step: number;
  servings: number;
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

export const useStepSpeech = ({recipe, step, servings, active}: Options): StepSpeech => {
  const store = useAppStore();
  const [autoRead, setAutoRead] = useState(store.getState().settings.autoRead);
  const speaking = useSyncExternalStore(watchReading, isReading);
  const [fellBack, setFellBack] = useState(false);

  const start = (withAmounts: boolean): void => {
    const {units, speechRate} = store.getState().settings;
    const textIn = (language: Language): string => {
      setFellBack(language !== recipe.language);
      const spoken = selectRecipe(store.getState(), recipe.id, language) ?? recipe;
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
