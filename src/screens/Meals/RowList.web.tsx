import {type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';

import type {RowListProps} from './rowListProps';

/**
 * FlashList needs its rows' sizes at every change, and a browser gives a hidden screen none.
 * Rows beyond the first screen are drawn once the user scrolls.
 */
export const RowList = <Item,>({firstRows, ...props}: RowListProps<Item>): ReactElement => {
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlatList
      initialNumToRender={firstRows}
      windowSize={scrolled ? 7 : 1}
      onScroll={() => setScrolled(true)}
      {...props}
    />
  );
};
