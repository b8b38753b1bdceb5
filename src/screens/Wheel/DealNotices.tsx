import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import type {Deal} from '../../domain/spin/deal';
import {useAppSelector} from '../../redux/hooks';

export const DealNotices = ({deal: {table, relaxed}}: {deal: Deal}): ReactElement => {
  const {t} = useTranslation();
  const {vibe, effort} = table.picks;
  const pickNames = {vibe: vibe && t(`vibe.${vibe}`), effort: effort && t(`effort.${effort}`)};
  const reasons = relaxed.map(({filter, reason, matches}) =>
    t(`wheel.relaxed.${filter}.${reason}`, {count: matches, pick: pickNames[filter]}),
  );
  const fromSaved = useAppSelector(
    ({online}) => online.offline || online.failedFor[table.picks.mealType],
  );

  return (
    <>
      {reasons.length > 0 && <Notice icon="tune-variant" text={reasons.join(' ')} />}
      {fromSaved && <Notice icon="cloud-off-outline" text={t('wheel.savedRecipes')} />}
    </>
  );
};
