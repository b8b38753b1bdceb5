import dayjs from 'dayjs';

import type {MealType} from '../recipes/tags';

export interface TimeBand {
  /** Tells tonight's dinner from yesterday's. */
  key: string;
  mealType: MealType;
  /** When its day began, in epoch milliseconds. */
  dayStart: number;
}

const DAY_STARTS_AT = 5;

const mealTypeAt = (hour: number): MealType => {
  if (hour < DAY_STARTS_AT || hour >= 22) return 'snack';
  if (hour < 11) return 'breakfast';
  return hour < 16 ? 'lunch' : 'dinner';
};

export const timeBandAt = (now: number): TimeBand => {
  const time = dayjs(now);
  const mealType = mealTypeAt(time.hour());
  // The small hours belong to the evening before, so midnight changes nothing.
  const day = time.hour() < DAY_STARTS_AT ? time.subtract(1, 'day') : time;
  return {
    key: `${day.format('YYYY-MM-DD')} ${mealType}`,
    mealType,
    dayStart: day.startOf('day').valueOf(),
  };
};
