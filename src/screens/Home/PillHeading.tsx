import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import type {IconName} from '../../styles/iconNames';
import {usePalette} from '../../styles/themes';

interface Props {
  heading: string;
  icon: IconName;
  name: string;
  /** What has been chosen, in a few words and as a screen reader says it. */
  choice: {label: string; spokenLabel: string} | null;
  onPress: () => void;
}

/** A heading with a pill beside it, which opens a choice and shows what is set. */
export const PillHeading = ({heading, icon, name, choice, onPress}: Props): ReactElement => {
  const colors = usePalette();
  const ink = choice ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <View style={styles.row}>
      <Heading>{heading}</Heading>
      <View style={styles.rest}>
        <Touchable aria-label={choice?.spokenLabel} onPress={onPress} style={styles.target}>
          <View
            style={[
              styles.pill,
              {backgroundColor: choice ? colors.primary : colors.surfaceVariant},
            ]}
          >
            <Icon name={icon} color={ink} size={18} />
            <Text variant="labelLarge" style={[styles.label, {color: ink}]}>
              {choice?.label ?? name}
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  // A long choice takes two lines of its pill before it takes a row of its own.
  rest: {flex: 1, minWidth: 'auto', alignItems: 'flex-end'},
  target: {maxWidth: '100%', borderRadius: 16},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 32,
    borderRadius: 16,
    paddingLeft: 10,
    paddingRight: 12,
    paddingVertical: 3,
  },
  label: {flexShrink: 1, fontSize: 13, lineHeight: 16, letterSpacing: 0},
});
