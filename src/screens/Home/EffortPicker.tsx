import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Segments} from '../../components/Segments';
import {EFFORTS} from '../../domain/recipes/tags';
import {useWords} from '../../i18n/useWords';
import {effortToggled} from '../../redux/features/picks/slice';
import {selectMatchCounts} from '../../redux/features/picks/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {PillHeading} from './PillHeading';
import {TimeLimitDialog} from './TimeLimitDialog';

export const EffortPicker = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const effort = useAppSelector((state) => state.picks.effort);
  const counts = useAppSelector(selectMatchCounts);
  const limit = useAppSelector((state) => state.picks.timeLimit);
  const [choosing, setChoosing] = useState(false);
  const time = t('length.minutes', {value: limit});

  const segments = EFFORTS.map((value) => {
    const name = t(`effort.${value}`);
    const caption = t(`effortTime.${value}`);
    const count = counts[value];
    return {
      value,
      label: `${name} · ${count}`,
      caption,
      spokenLabel: `${name}, ${caption}, ${t('home.recipes', {count})}`,
    };
  });

  return (
    <View>
      <PillHeading
        heading={t('home.effort')}
        icon="clock-outline"
        name={t('home.timeLimit')}
        choice={limit && {label: time, spokenLabel: t('home.timeLimitSet', {time})}}
        onPress={() => setChoosing(true)}
      />
      {choosing && <TimeLimitDialog onClose={() => setChoosing(false)} />}
      <Segments
        label={t('home.effort')}
        segments={segments}
        selected={effort}
        onSelect={(value) => dispatch(effortToggled(value))}
      />
    </View>
  );
};
