import type {ReactElement} from 'react';

export interface PagerProps {
  /** The pages are another dish's when this changes. */
  dishId: string;
  count: number;
  current: number;
  /** False while something else is in front. */
  enabled: boolean;
  onTurn: (page: number) => void;
  children: (page: number) => ReactElement;
}
