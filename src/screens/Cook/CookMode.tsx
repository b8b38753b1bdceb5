import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useKeepAwake} from 'expo-keep-awake';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {IconAction} from '../../components/IconAction';
import {Screen} from '../../components/Screen';
import type {Cook} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import {goHome} from '../../navigation/routes';
import {cookChanged, pageTurned, tickToggled} from '../../redux/features/cooks/slice';
import {finishCook} from '../../redux/features/cooks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {Pager} from './Pager';
import {RatingDialog} from './RatingDialog';
import {StepMarkers} from './StepMarkers';
import {StepPage} from './StepPage';
import {TimerStrip} from './TimerStrip';
import {useStepSpeech} from './useStepSpeech';

const WIDE_FROM = 640;

const StayAwake = (): null => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

interface Props {
  recipe: Recipe;
  cook: Cook;
}

export const CookMode = ({recipe, cook}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const wide = useWindowDimensions().width >= WIDE_FROM;

  const count = recipe.steps.length;
  const {id, ticked} = cook;
  // An update of the app may have left the recipe with fewer steps.
  const step = Math.min(cook.step, count - 1);
  const goTo = (wanted: number): void => void dispatch(cookChanged({id, step: wanted}));
  const turn = (by: number): void => void dispatch(pageTurned({id, by, stepCount: count}));
  const toggleTick = (order: number): void => void dispatch(tickToggled({id, order}));
  const [finished, setFinished] = useState(false);
  const active = focused && !finished;
  const speech = useStepSpeech({recipe, step, cook, active});

  const finish = async (): Promise<void> => {
    if (await dispatch(finishCook(id))) setFinished(true);
  };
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
            onPress={() => turn(-1)}
            style={wide ? styles.wideButton : layout.grow}
          />
          {wide && <View style={styles.footerMarkers}>{markers}</View>}
          {step < count - 1 ? (
            <ActionButton
              key="next"
              large
              icon="arrow-right"
              label={t('cook.next')}
              onPress={() => turn(1)}
              style={wide ? styles.wideButton : styles.onward}
            />
          ) : (
            <ActionButton
              key="finish"
              large
              disabled={cook.stage === 'finished'}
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
