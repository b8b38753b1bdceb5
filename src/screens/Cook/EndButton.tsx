import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import type {Ending} from './useEnding';

interface Props {
  ending: Ending;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Finish, or for a dish that is in My Meals already, the way on. */
export const EndButton = ({ending, ...props}: Props): ReactElement => {
  const {t} = useTranslation();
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
