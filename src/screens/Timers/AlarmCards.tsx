import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Portal, Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionButton} from '../../components/ActionButton';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Countdown} from '../../components/timers/Countdown';
import {cancel, type Timer} from '../../domain/timers/timer';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {AddMinuteButton} from './AddMinuteButton';

const AlarmCard = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  const ink = {color: colors.onTertiaryContainer};

  return (
    <Card
      testID="alarm"
      style={[styles.card, {backgroundColor: colors.tertiaryContainer, borderColor: colors.accent}]}
    >
      <View style={styles.top}>
        <Icon name="alarm" color={ink.color} size={36} />
        <View style={layout.fill}>
          <Text role="alert" variant="titleLarge" style={[layout.bold, ink]}>
            {name}
          </Text>
          <Countdown timer={timer} style={ink} />
        </View>
      </View>
      <View style={layout.wrap}>
        <AddMinuteButton large timer={timer} />
        <ActionButton
          large
          label={t('timers.dismiss')}
          spokenLabel={`${t('timers.dismiss')}, ${name}`}
          onPress={() => dispatch(changeTimer(timer.id, cancel))}
          style={layout.grow}
        />
      </View>
    </Card>
  );
};

/** Outside the sheet, so that a timer can be silenced whatever else is open. */
export const AlarmCards = (): ReactElement | null => {
  const {top, left, right} = useSafeAreaInsets();
  const ended = useAppSelector((state) => state.timers.list).filter(({state}) => state === 'done');
  if (ended.length === 0) return null;

  return (
    <Portal>
      <ScrollView style={[styles.overlay, {top, left, right}]} contentContainerStyle={styles.cards}>
        {ended.map((timer) => (
          <AlarmCard key={timer.id} timer={timer} />
        ))}
      </ScrollView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  // It starts below the app bar, which keeps Back and the timers in reach.
  overlay: {position: 'absolute', marginTop: 56, maxHeight: '70%'},
  cards: {width: '100%', maxWidth: 560, alignSelf: 'center', gap: 8, padding: 12},
  card: {borderWidth: 3, padding: 12, boxShadow: '0 4px 10px rgba(0, 0, 0, 0.35)'},
  top: {flexDirection: 'row', alignItems: 'center', gap: 12},
});
