import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {SupportingText, Heading} from '../../components/Typography';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

export interface Bar {
  label: string;
  value: string;
  /** From 0 to 1. */
  share: number;
}

interface Props {
  title: string;
  bars: Bar[];
  footnote?: string;
}

/** Each bar's label and value are text, so the chart reads as a list. */
export const BarChart = ({title, bars, footnote}: Props): ReactElement | null => {
  const colors = usePalette();
  if (bars.length === 0) return null;

  return (
    <Card>
      <Heading>{title}</Heading>
      <View role="list" aria-label={title} style={styles.bars}>
        {bars.map(({label, value, share}) => (
          <View key={label} role="listitem" accessible style={styles.bar}>
            <View style={layout.spread}>
              <Text variant="bodyMedium" style={layout.shrink}>
                {label}
              </Text>
              <SupportingText>{value}</SupportingText>
            </View>
            <View style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
              <View
                style={[styles.track, {width: `${share * 100}%`, backgroundColor: colors.primary}]}
              />
            </View>
          </View>
        ))}
      </View>
      {footnote && <SupportingText>{footnote}</SupportingText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  bars: {gap: 12},
  bar: {gap: 4},
  track: {height: 10, borderRadius: 5},
});
