import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from 'react-native-paper';

import type {Vibe} from '../domain/recipes/tags';
import {useWords} from '../i18n/useWords';
import {VIBE_ICONS} from '../styles/artwork';
import type {IconName} from '../styles/iconNames';
import {type Tone, usePalette} from '../styles/themes';
import {Icon} from './Icon';

interface Props {
  /** A word or two, since a chip does not wrap. */
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export const Tag = ({label, icon, tone}: Props): ReactElement => {
  const colors = usePalette();
  const {fill, ink} = tone ?? {fill: colors.surfaceVariant, ink: colors.onSurface};
  return (
    <Chip
      compact
      accessibilityRole="text"
      icon={icon && (() => <Icon name={icon} color={ink} size={16} />)}
      style={[styles.tag, {backgroundColor: fill}]}
      textStyle={[styles.label, {color: ink}]}
    >
      {label}
    </Chip>
  );
};

export const VibeTag = ({vibe, icon}: {vibe: Vibe; icon?: IconName}): ReactElement => {
  const {t} = useWords();
  return (
    <Tag
      label={t(`vibe.${vibe}`)}
      icon={icon ?? VIBE_ICONS[vibe]}
      tone={usePalette().vibes[vibe]}
    />
  );
};

const styles = StyleSheet.create({
  tag: {maxWidth: '100%', borderWidth: 0},
  label: {marginVertical: 4, marginLeft: 6, marginRight: 8},
});
