import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import type {IconName} from '../styles/iconNames';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Icon} from './Icon';
import {SupportingText} from './Typography';

interface Props {
  icon: IconName;
  title: string;
  explanation?: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({icon, title, explanation, children}: Props): ReactElement => (
  <ScrollView contentContainerStyle={[layout.column, styles.centered]}>
    <Icon name={icon} color={usePalette().outline} size={88} />
    <Text variant="titleLarge" style={styles.text}>
      {title}
    </Text>
    {explanation && <SupportingText style={styles.text}>{explanation}</SupportingText>}
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  centered: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  text: {maxWidth: '100%', flexShrink: 0, textAlign: 'center'},
});
