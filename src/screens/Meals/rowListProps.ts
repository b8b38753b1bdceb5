import type {ReactElement} from 'react';

export interface RowListProps<Item> {
  data: Item[];
  /** How many are drawn at once, to fill the screen. */
  firstRows: number;
  keyExtractor: (item: Item) => string;
  renderItem: (info: {item: Item}) => ReactElement;
  onEndReached: () => void;
  onEndReachedThreshold: number;
}
