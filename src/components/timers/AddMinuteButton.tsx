import type {ReactElement} from 'react';

import {useWords} from '../../i18n/useWords';
import {ActionButton} from '../ActionButton';
import {addMinute, type Timer} from '../../domain/timers/timer';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

export const AddMinuteButton = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  const label = t('timers.addMinute');
  return (
    <ActionButton
      look="tonal"
      label={label}
      spokenLabel={`${label}, ${name}`}
      onPress={() => dispatch(changeTimer(timer.id, addMinute))}
      style={layout.grow}
    />
  );
};
