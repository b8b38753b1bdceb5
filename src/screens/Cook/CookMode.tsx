import {useIsFocused} from '@react-navigation/native';
import {useKeepAwake} from 'expo-keep-awake';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {TimerBadge} from '../../components/timers/TimerBadge';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {Cook} from '../../domain/cooking/cook';
import {shownStep} from '../../domain/cooking/shownStep';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {cookChanged, pageTurned} from '../../redux/features/cooks/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {AddDishButton} from './AddDishButton';
import {BigPage} from './BigPage';
import {BigViewButton} from './BigViewButton';
import {DishBar} from './DishBar';
import {EndButton} from './EndButton';
import {Pager} from './Pager';
import {RatingDialog} from './RatingDialog';
import {SpeechControls} from './SpeechControls';
import {StepButtons} from './StepButtons';
import {StepPage} from './StepPage';
import {StepTools} from './StepTools';
import {TimerDock} from './TimerDock';
import {useCookLayout} from './useCookLayout';
import {useCramped} from './useCramped';
import {useEnding} from './useEnding';
import {useStepSpeech} from './useStepSpeech';

const StayAwake = (): null => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

interface Props {
  recipe: Recipe;
  cook: Cook;
  onShowDish: (cookId: string) => void;
}

/** One frame for all the dishes: a switch changes only what it holds. */
export const CookMode = ({recipe, cook, onShowDish}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const {wide, low} = useCookLayout();
  const big = useAppSelector((state) => state.settings.bigView);
  const {cramped, onLayout} = useCramped(!wide && !big);
  const units = useAppSelector((state) => state.settings.units);

  const {id, servings} = cook;
  const count = recipe.steps.length;
  // An update of the app may have left the recipe with fewer steps.
  const step = Math.min(cook.step, count - 1);
  const isLast = step === count - 1;
  const goTo = (wanted: number): void => void dispatch(cookChanged({id, step: wanted}));
  const turn = (by: number): void => void dispatch(pageTurned({id, by, stepCount: count}));

  const ending = useEnding(cook, onShowDish);
  const active = focused && !ending.isRating;
  const speech = useStepSpeech({recipe, step, cook, active});
  const current = recipe.steps[step];
  useAnnouncement(
    current && !cook.autoRead ? shownStep(recipe, current, {servings, units}).text : undefined,
  );

  // In the big view, both edges of the screen are for turning the page.
  const timersBeside = low && !big;
  const tools = <StepTools recipe={recipe} current={step} onSelect={goTo} />;
  const dishes = (
    <DishBar cookId={id} recipe={recipe} big={big} onShowDish={onShowDish}>
      {/* Up here, no knuckle that turns a page can reach it. */}
      {big ? isLast && <EndButton key={id} ending={ending} /> : <AddDishButton />}
    </DishBar>
  );

  return (
    <Screen
      stacked
      title={t('cook.counter', {step: step + 1, count})}
      besideTitle={low && dishes}
      belowTitle={!low && !cramped && dishes}
      action={<SpeechControls speech={speech} />}
      lastAction={big ? <BigViewButton leaves /> : <TimerBadge plain />}
      footer={
        !big && (
          <StepButtons
            isFirst={step === 0}
            cramped={cramped}
            ending={isLast ? ending : null}
            onTurn={turn}
          >
            {wide && tools}
          </StepButtons>
        )
      }
    >
      {focused && <StayAwake />}
      {!wide && !big && !cramped && tools}
      <View style={[layout.fill, timersBeside && styles.sideBySide]} onLayout={onLayout}>
        <Pager dishId={id} count={count} current={step} enabled={active} onTurn={goTo}>
          {(order) => {
            const page = {recipe, cook, order, isCurrent: order === step, fault: speech.fault};
            return big ? (
              <BigPage {...page} onTurn={turn} />
            ) : (
              <StepPage
                {...page}
                header={
                  cramped &&
                  page.isCurrent && (
                    <>
                      {dishes}
                      {tools}
                    </>
                  )
                }
              />
            );
          }}
        </Pager>
        <TimerDock recipe={recipe} cookId={id} step={step} big={big} beside={timersBeside} />
      </View>
      {ending.isRating && focused && <RatingDialog cook={cook} onDone={ending.moveOn} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row'},
});
