import {type ReactElement, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import PagerView from 'react-native-pager-view';

import {layout} from '../../styles/layout';
import type {PagerProps} from './pagerProps';

const DishPager = ({count, current, enabled, onTurn, children}: PagerProps): ReactElement => {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(current);
  const shown = useRef(current);

  useEffect(() => {
    // Without animation, as an animated turn reports late and would undo a quick second tap.
    if (shown.current !== current) pager.current?.setPageWithoutAnimation(current);
    shown.current = current;
  }, [current]);

  return (
    <PagerView
      ref={pager}
      testID="step-pager"
      style={layout.fill}
      initialPage={initialPage}
      scrollEnabled={enabled}
      onPageSelected={({nativeEvent: {position}}) => {
        shown.current = position;
        onTurn(position);
      }}
    >
      {Array.from({length: count}, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== current}>
          {Math.abs(page - current) <= 1 && children(page)}
        </View>
      ))}
    </PagerView>
  );
};

/** A native pager would report a page of its own choosing as its pages were swapped. */
export const Pager = (props: PagerProps): ReactElement => (
  <DishPager key={props.dishId} {...props} />
);
