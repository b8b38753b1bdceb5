import {type ReactElement, useEffect, useRef} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

import type {PageProps} from './pageProps';

interface Props extends ScrollViewProps {
  page: PageProps;
}

/** Goes back to its top for another step or dish, and for a notice about speech. */
export const PageScroller = ({page, ...props}: Props): ReactElement => {
  const {cook, order, isCurrent, fault} = page;
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({y: 0, animated: false});
  }, [cook.id, order, isCurrent, fault]);

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
};
