import {type ReactElement, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {StepNumber} from '../../components/StepNumber';
import {Touchable} from '../../components/Touchable';
import {useWords} from '../../i18n/useWords';

interface MarkerProps {
  order: number;
  state: 'ahead' | 'current' | 'done';
  onSelect: (step: number) => void;
}

const Marker = ({order, state, onSelect}: MarkerProps): ReactElement => {
  const {t} = useWords();
  return (
    <Touchable
      role="tab"
      aria-selected={state === 'current'}
      aria-label={t('cook.step', {step: order + 1})}
      onPress={() => onSelect(order)}
      style={styles.marker}
    >
      <StepNumber order={order} state={state} />
    </Touchable>
  );
};

interface Props {
  count: number;
  current: number;
  onSelect: (step: number) => void;
}

/** Scrolls to keep the current step in the middle when they do not all fit. */
export const StepMarkers = ({count, current, onSelect}: Props): ReactElement => {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    if (contentWidth > width)
      scroller.current?.scrollTo({x: ((current + 0.5) / count) * contentWidth - width / 2});
  }, [contentWidth, count, current, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
    >
      {Array.from({length: count}, (_, order) => (
        <Marker
          key={order}
          order={order}
          state={order === current ? 'current' : order < current ? 'done' : 'ahead'}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flex: 1},
  marker: {padding: 2},
});
