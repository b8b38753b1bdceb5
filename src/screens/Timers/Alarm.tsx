import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Icon} from '../../components/Icon';
import {AddMinuteButton} from '../../components/timers/AddMinuteButton';
import {Countdown} from '../../components/timers/Countdown';
import {Title} from '../../components/Typography';
import {cancel, type Timer} from '../../domain/timers/timer';
import {useWords} from '../../i18n/useWords';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {StepLink} from './StepLink';

export const Alarm = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  const ink = {color: colors.onAccent};

  return (
    <View testID="alarm" style={[layout.column, layout.wrap, styles.alarm]}>
      <StepLink timer={timer} style={styles.link}>
        <Icon name="alarm" color={ink.color} size={28} />
        <View style={styles.words}>
          <Title role="alert" aria-level={undefined} style={ink}>
            {name}
          </Title>
          <Countdown timer={timer} style={ink} />
        </View>
      </StepLink>
      <View style={[layout.wrap, styles.answers]}>
        <AddMinuteButton timer={timer} />
        <ActionButton
          label={t('timers.dismiss')}
          spokenLabel={`${t('timers.dismiss')}, ${name}`}
          onPress={() => dispatch(changeTimer(timer.id, cancel))}
          style={styles.dismiss}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  alarm: {paddingHorizontal: 12, paddingTop: 6, paddingBottom: 8, rowGap: 2},
  link: {flexGrow: 100, flexBasis: 240},
  words: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10},
  answers: {flexGrow: 1, maxWidth: '100%'},
  dismiss: {flexGrow: 3, minWidth: 120},
});
