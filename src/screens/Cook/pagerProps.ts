import type {ReactElement} from 'react';

export interface PagerProps {
  count: number;
  current: number;
  /** False while something else is in front. */
  enabled: boolean;
  onTurn: (page: number) => void;
  children: (page: number) => ReactElement;
}
