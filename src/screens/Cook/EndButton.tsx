import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {useWords} from '../../i18n/useWords';
import type {Ending} from './useEnding';

interface Props {
  ending: Ending;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Finish, or for a dish that is in My Meals already, the way on. */
export const EndButton = ({ending, ...props}: Props): ReactElement => {
  const {t} = useWords();
  return ending.isFinished ? (
    <ActionButton
      key="onward"
      look="tonal"
      label={t(ending.hasNextDish ? 'cook.nextDish' : 'common.goHome')}
      onPress={ending.moveOn}
      {...props}
    />
  ) : (
    <ActionButton
      key="finish"
      look="accent"
      icon="check"
      label={t('cook.finish')}
      onPress={ending.finish}
      {...props}
    />
  );
};
