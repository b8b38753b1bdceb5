import {type ReactElement, useState} from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from 'react-native';

import type {RowListProps} from './rowListProps';

/** A browser gives a hidden screen no size, and a list that is told so loses its place. */
const whileShown =
  (onLayout: ViewProps['onLayout']) =>
  (event: LayoutChangeEvent): void => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };

const Cell = ({onLayout, children}: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement => (
  <View onLayout={whileShown(onLayout)}>{children}</View>
);

const scroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <ScrollView
    {...props}
    onLayout={whileShown(props.onLayout)}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && props.onScroll?.(event)}
    onContentSizeChange={(width, height) => width > 0 && props.onContentSizeChange?.(width, height)}
  />
);

/**
 * FlashList needs its rows' sizes at every change, even on a hidden screen.
 * Rows beyond the first screen are drawn once the user scrolls.
 */
export const RowList = <Item,>({firstRows, ...props}: RowListProps<Item>): ReactElement => {
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlatList
      initialNumToRender={firstRows}
      windowSize={scrolled ? 7 : 1}
      onScroll={() => setScrolled(true)}
      CellRendererComponent={Cell}
      renderScrollComponent={scroller}
      {...props}
    />
  );
};
