import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useKeepAwake} from 'expo-keep-awake';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {IconAction} from '../../components/IconAction';
import {Screen} from '../../components/Screen';
import type {CookInProgress} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import {goHome} from '../../navigation/routes';
import {finishCook} from '../../redux/features/cook/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {Pager} from './Pager';
import {RatingDialog} from './RatingDialog';
import {StepMarkers} from './StepMarkers';
import {StepPage} from './StepPage';
import {TimerStrip} from './TimerStrip';
import {useProgress} from './useProgress';
import {useStepSpeech} from './useStepSpeech';

const WIDE_FROM = 640;

const StayAwake = (): null => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

interface Props {
  recipe: Recipe;
  initial: CookInProgress;
  link: {step?: number};
}

export const CookMode = ({recipe, initial: cook, link}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const wide = useWindowDimensions().width >= WIDE_FROM;

  const count = recipe.steps.length;
  const {step, ticked, goTo, toggleTick} = useProgress(cook, count, link);
  const [finished, setFinished] = useState(false);
  const active = focused && !finished;
  const speech = useStepSpeech({recipe, step, servings: cook.servings, active});

  const finish = async (): Promise<void> => setFinished(await dispatch(finishCook(cook)));
  const markers = <StepMarkers count={count} current={step} onSelect={goTo} />;

  return (
    <Screen
      stacked
      showsTimers
      title={t('cook.counter', {step: step + 1, count})}
      action={
        <IconAction
          icon={speech.speaking ? 'stop' : 'volume-high'}
          label={t(speech.speaking ? 'cook.stopReading' : 'cook.readAloud')}
          color={colors.onBar}
          onPress={speech.toggle}
        />
      }
      footer={
        <>
          <ActionButton
            large
            look="tonal"
            icon="arrow-left"
            label={t('cook.back')}
            disabled={step === 0}
            onPress={() => goTo(step - 1)}
            style={wide ? styles.wideButton : layout.grow}
          />
          {wide && <View style={styles.footerMarkers}>{markers}</View>}
          {step < count - 1 ? (
            <ActionButton
              large
              icon="arrow-right"
              label={t('cook.next')}
              onPress={() => goTo(step + 1)}
              style={wide ? styles.wideButton : styles.onward}
            />
          ) : (
            <ActionButton
              large
              look="accent"
              icon="check"
              label={t('cook.finish')}
              onPress={() => void finish()}
              style={wide ? styles.wideButton : styles.onward}
            />
          )}
        </>
      }
    >
      {focused && <StayAwake />}
      {!wide && markers}
      <Pager count={count} current={step} enabled={active} onTurn={goTo}>
        {(order) => (
          <StepPage
            recipe={recipe}
            cook={cook}
            order={order}
            isCurrent={order === step}
            wide={wide}
            speech={speech}
            ticked={ticked}
            onTick={toggleTick}
          />
        )}
      </Pager>
      <TimerStrip />
      {finished && focused && <RatingDialog mealId={cook.id} onDone={() => goHome(navigation)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  onward: {flexGrow: 2},
  wideButton: {minWidth: 150},
  footerMarkers: {flex: 1, justifyContent: 'center'},
});
