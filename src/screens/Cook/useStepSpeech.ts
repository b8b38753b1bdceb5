import i18next from 'i18next';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';

import {isReading, read, stopReading, watchReading} from '../../device/speech';
import type {Cook} from '../../domain/cooking/cook';
import {scaledLines} from '../../domain/cooking/scaledLines';
import {shownStep} from '../../domain/cooking/shownStep';
import type {Language} from '../../domain/language';
import type {Recipe} from '../../domain/recipes/types';
import {spokenText} from '../../domain/steps/spokenText';
import {wordStepNote} from '../../i18n/stepNotes';
import {cookChanged} from '../../redux/features/cooks/slice';
import {selectCookRecipe} from '../../redux/features/recipes/useRecipe';
import {useAppStore} from '../../redux/hooks';

interface Options {
  recipe: Recipe;
  step: number;
  cook: Cook;
  /** False while the rating is asked for or another screen is in front. */
  active: boolean;
}

/** No voice for the recipe's language, none at all, or one that failed. Each is a text's key. */
export type SpeechFault = 'noVoice' | 'noVoiceAtAll' | 'speechFailed';

export interface StepSpeech {
  speaking: boolean;
  /** What went wrong in reading this page. */
  fault: SpeechFault | null;
  autoRead: boolean;
  setAutoRead: (on: boolean) => void;
  toggle: () => void;
}

export const useStepSpeech = ({recipe, step, cook, active}: Options): StepSpeech => {
  const store = useAppStore();
  const {id, servings, autoRead} = cook;
  const speaking = useSyncExternalStore(watchReading, isReading);
  const page = `${id}/${step}`;
  const [report, setReport] = useState<{page: string; fault: SpeechFault | null}>();
  const setFault = (fault: SpeechFault | null): void => setReport({page, fault});

  const start = (withAmounts: boolean): void => {
    const {units, speechRate} = store.getState().settings;
    const portioning = {servings, units};
    const textIn = (language: Language): string => {
      setFault(language === recipe.language ? null : 'noVoice');
      const spoken = selectCookRecipe(store.getState(), cook, language) ?? recipe;
      const said = spoken.steps[step];
      if (!said) return '';
      const lines = withAmounts
        ? scaledLines(
            spoken,
            portioning,
            said.uses.filter(({isTotal}) => !isTotal),
          )
        : [];
      const list = lines.map(({text}) => text).join('; ');
      const amounts = list && i18next.t('cook.youNeed', {lng: language, list});
      const {text, notes} = shownStep(spoken, said, portioning);
      const warnings = notes.map((note) => wordStepNote(i18next.t, note, language));
      return spokenText([text, ...warnings, amounts].filter(Boolean).join(' '), language);
    };

    void read({language: recipe.language, rate: speechRate, textIn}).then((outcome) => {
      if (outcome === 'noVoice') setFault('noVoiceAtAll');
      if (outcome === 'failed') setFault('speechFailed');
    });
  };

  const onArrival = useEffectEvent(() => {
    if (autoRead && active) start(true);
  });
  useEffect(() => {
    onArrival();
    return stopReading;
  }, [active, autoRead, page]);

  return {
    speaking,
    fault: report?.page === page ? report.fault : null,
    autoRead,
    setAutoRead: (on) => void store.dispatch(cookChanged({id, autoRead: on})),
    toggle: () => (speaking ? stopReading() : start(false)),
  };
};
