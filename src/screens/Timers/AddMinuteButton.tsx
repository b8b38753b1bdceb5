import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '../../components/ActionButton';
import {addMinute, type Timer} from '../../domain/timers/timer';
import {changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';

export const AddMinuteButton = ({timer, large}: {timer: Timer; large?: boolean}): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const label = t('timers.addMinute');
  return (
    <ActionButton
      look="tonal"
      large={large}
      label={label}
      spokenLabel={`${label}, ${timer.label}`}
      onPress={() => void dispatch(changeTimer(timer.id, addMinute))}
      style={layout.grow}
    />
  );
};
