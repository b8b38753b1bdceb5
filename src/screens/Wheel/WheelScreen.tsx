import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import {SupportingText} from '../../components/Typography';
import type {StackProps} from '../../navigation/routes';
import {dealWheel} from '../../redux/features/picks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {GUTTER, layout} from '../../styles/layout';
import {DealActions} from './DealActions';
import {DealNotices} from './DealNotices';
import {ResultCard} from './ResultCard';
import {useSpin} from './useSpin';
import {Wheel} from './Wheel';

const WHEEL_SIZE = {min: 264, max: 560};
/** The height that the bars, the fork and the result need beside the wheel's. */
const OTHER_HEIGHT = {upright: 470, sideways: 190};

export const WheelScreen = ({navigation}: StackProps<'Wheel'>): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [deal, setDeal] = useState(() => dispatch(dealWheel()));
  const {outcome, motion} = useSpin(deal);

  const {width, height} = useWindowDimensions();
  const sideways = width > height;
  const room = sideways
    ? Math.min(height - OTHER_HEIGHT.sideways, 400)
    : height - OTHER_HEIGHT.upright;
  const size = Math.min(Math.max(room, WHEEL_SIZE.min), width - 2 * GUTTER, WHEEL_SIZE.max);

  const {picks} = deal.table;
  const spinning = outcome.state === 'spinning';
  const winnerSlice = outcome.state === 'landed' ? outcome.slice : null;
  const winner = winnerSlice === null ? undefined : deal.slices[winnerSlice];
  const viewRecipe = (): void =>
    winner &&
    navigation.navigate('Recipe', {
      id: winner.id,
      mealType: picks.mealType,
      ...(picks.vibe && {vibe: picks.vibe}),
    });

  const buttons = (
    <>
      <ActionButton
        large
        look="tonal"
        label={t('wheel.spinAgain')}
        disabled={spinning}
        onPress={motion.spin}
        style={layout.grow}
      />
      <ActionButton
        large
        look="accent"
        label={t('wheel.viewRecipe')}
        disabled={!winner}
        onPress={viewRecipe}
        style={layout.grow}
      />
    </>
  );

  return (
    <Screen stacked title={t(`mealType.${picks.mealType}`)} footer={!sideways && buttons}>
      <ScrollView
        contentContainerStyle={[layout.column, styles.content, sideways && styles.sideways]}
      >
        <Wheel slices={deal.slices} size={size} winner={winnerSlice} motion={motion} />
        <View style={[layout.stack, sideways && layout.fill]}>
          {sideways && <View style={layout.wrap}>{buttons}</View>}
          <DealNotices deal={deal} />
          <View aria-live="polite">
            {winner ? (
              <ResultCard recipe={winner} picks={picks} />
            ) : (
              <SupportingText variant="bodyLarge" style={styles.prompt}>
                {t(spinning ? 'wheel.spinning' : 'wheel.flick')}
              </SupportingText>
            )}
          </View>
          {!spinning && <DealActions deal={deal} winnerId={winner?.id} onDeal={setDeal} />}
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 10, paddingBottom: 4},
  sideways: {flexDirection: 'row', alignItems: 'flex-start', gap: 24},
  prompt: {textAlign: 'center', paddingVertical: 24},
});
