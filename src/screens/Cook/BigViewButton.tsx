import type {ReactElement} from 'react';

import {IconAction} from '../../components/IconAction';
import {useWords} from '../../i18n/useWords';
import {setBigView} from '../../redux/features/cooks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';

/** The one that `leaves` is in the app bar. */
export const BigViewButton = ({leaves = false}: {leaves?: boolean}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  return (
    <IconAction
      icon={leaves ? 'arrow-collapse' : 'format-size'}
      label={t(leaves ? 'cook.leaveBigView' : 'cook.bigView')}
      color={leaves ? colors.onBar : colors.primary}
      onPress={() => dispatch(setBigView(!leaves))}
    />
  );
};
