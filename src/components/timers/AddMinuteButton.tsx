import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '../ActionButton';
import {addMinute, type Timer} from '../../domain/timers/timer';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

export const AddMinuteButton = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useTranslation();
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
