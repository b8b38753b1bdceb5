import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {UNIT_SYSTEMS} from '../domain/amounts/types';
import {changeSetting} from '../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {Segments} from './Segments';

export const UnitsToggle = (): ReactElement => {
  const {t} = useTranslation();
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
