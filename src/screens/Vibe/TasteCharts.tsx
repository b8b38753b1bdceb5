import type {ReactElement} from 'react';

import {RATINGS} from '../../domain/history/types';
import {EFFORTS} from '../../domain/recipes/tags';
import {type Tally, type TasteProfile, topWithTies} from '../../domain/taste/tasteProfile';
import {cuisineName} from '../../i18n/phrases';
import {useWords} from '../../i18n/useWords';
import {type Bar, BarChart} from './BarChart';

const TOP_CUISINES = 5;

export const TasteCharts = ({profile}: {profile: TasteProfile}): ReactElement => {
  const {t} = useWords();
  const {top, tied} = topWithTies(profile.cuisines, TOP_CUISINES);

  const barsOf = <Key,>(tallies: Tally<Key>[], nameOf: (key: Key) => string): Bar[] =>
    tallies.map(({key, count}) => ({
      label: nameOf(key),
      value: t('taste.meals', {count}),
      share: count / profile.mealCount,
    }));

  const meter = (label: string, value: number | null, scale: number): Bar[] =>
    value === null
      ? []
      : [
          {
            label,
            value: t('taste.outOf', {value: Math.round(value * 10) / 10, scale}),
            share: value / scale,
          },
        ];

  return (
    <>
      <BarChart
        title={t('taste.vibes')}
        bars={barsOf(profile.vibes, (vibe) => t(`vibe.${vibe}`))}
      />
      <BarChart
        title={t('taste.mealTypes')}
        bars={barsOf(profile.mealTypes, (mealType) => t(`mealType.${mealType}`))}
      />
      <BarChart
        title={t('taste.effort')}
        bars={meter(t('taste.effortScale'), profile.averageEffort, EFFORTS.length)}
      />
      <BarChart
        title={t('taste.cuisines')}
        bars={barsOf(top, (cuisine) => cuisineName(t, cuisine))}
        footnote={
          tied[0] &&
          t('taste.tied', {
            meals: t('taste.meals', {count: tied[0].count}),
            cuisines: tied.map(({key}) => cuisineName(t, key)).join(', '),
          })
        }
      />
      <BarChart
        title={t('taste.rating')}
        bars={meter(t('taste.ratingScale'), profile.averageRating, RATINGS.length)}
      />
    </>
  );
};
