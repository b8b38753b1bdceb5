import type {ReactElement} from 'react';

import {UNIT_SYSTEMS} from '../domain/amounts/types';
import {useWords} from '../i18n/useWords';
import {changeSetting} from '../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {Segments} from './Segments';

export const UnitsToggle = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const units = useAppSelector((state) => state.settings.units);
  return (
    <Segments
      label={t('units.title')}
      segments={UNIT_SYSTEMS.map((value) => ({value, label: t(`units.${value}`)}))}
      selected={units}
      onSelect={(value) => void dispatch(changeSetting('units', value))}
    />
  );
};
