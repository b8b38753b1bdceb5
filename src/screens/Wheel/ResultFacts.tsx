import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Fact} from '../../components/Fact';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Filters} from '../../domain/spin/picks';
import {localDate} from '../../i18n/dates';
import {lengthOfTime} from '../../i18n/phrases';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {VIBE_ICONS} from '../../styles/artwork';
import {usePalette} from '../../styles/themes';

const ReadyTime = ({minutes}: {minutes: number}): ReactElement => {
  const {t, language} = useWords();
  const [shownAt] = useState(Date.now);
  const cameBackAt = useAppSelector((state) => state.app.inFrontSince);
  const now = dayjs(Math.max(shownAt, cameBackAt ?? 0));
  const ready = now.add(minutes, 'minute');
  // Just after midnight is still tonight.
  const needsDay = minutes > 180 && !ready.isSame(now, 'day');
  const when = t(needsDay ? 'wheel.readyLater' : 'wheel.readyAt', {
    day: ready.toDate().toLocaleDateString(language, {weekday: 'long'}),
    time: ready
      .toDate()
      .toLocaleTimeString(language, {hour: 'numeric', minute: '2-digit'})
      .replace(' ', '\u00a0'),
  });
  return <Fact icon="clock-outline" text={`${lengthOfTime(t, minutes * 60)} · ${when}`} />;
};

const LastCooked = ({recipeId}: {recipeId: string}): ReactElement | null => {
  const {t, language} = useWords();
  const meal = useAppSelector(({history}) =>
    history.meals.find((one) => one.recipeId === recipeId),
  );
  if (!meal) return null;

  const when = t('wheel.lastCooked', {date: localDate(meal.cookedAt, language)});
  return meal.rating ? (
    <Fact
      icon="history"
      text={`${when} · ${meal.rating}\u00a0★`}
      spokenText={`${when}, ${t('common.stars', {count: meal.rating})}`}
    />
  ) : (
    <Fact icon="history" text={when} />
  );
};

interface Props {
  recipe: RecipeSummary;
  ahead: string | null | undefined;
  picks: Filters;
}

/** A tick marks each pick that the winner matches. */
export const ResultFacts = ({recipe, ahead, picks}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const matched = {icon: 'check', color: colors.primary} as const;
  const vibe = recipe.vibes.find((one) => one === picks.vibe) ?? recipe.vibes[0];

  return (
    <View style={styles.facts}>
      {recipe.totalMinutes !== null && <ReadyTime key={recipe.id} minutes={recipe.totalMinutes} />}
      <View style={styles.row}>
        <Fact
          icon="chef-hat"
          text={t(`effort.${recipe.effort}`)}
          {...(picks.effort === recipe.effort && matched)}
        />
        {vibe && (
          <Fact
            icon={VIBE_ICONS[vibe]}
            text={t(`vibe.${vibe}`)}
            {...(picks.vibe === vibe && matched)}
          />
        )}
        {recipe.source === 'online' && (
          <Fact icon="translate" text={t('recipe.originalLanguage')} />
        )}
      </View>
      {ahead && (
        <Fact
          icon="fridge-outline"
          color={colors.tertiary}
          text={t('wheel.ahead', {what: ahead})}
        />
      )}
      <LastCooked recipeId={recipe.id} />
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {gap: 2},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2},
});
