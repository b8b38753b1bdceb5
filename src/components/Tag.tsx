import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Vibe} from '../domain/recipes/tags';
import {VIBE_ICONS} from '../styles/artwork';
import type {IconName} from '../styles/iconNames';
import {layout} from '../styles/layout';
import {type Tone, usePalette} from '../styles/themes';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export const Tag = ({label, icon, tone}: Props): ReactElement => {
  const colors = usePalette();
  const {fill, ink} = tone ?? {fill: colors.surfaceVariant, ink: colors.onSurface};
  return (
    <View style={[styles.tag, {backgroundColor: fill}]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="labelLarge" style={[layout.shrink, {color: ink}]}>
        {label}
      </Text>
    </View>
  );
};

export const VibeTag = ({vibe, icon}: {vibe: Vibe; icon?: IconName}): ReactElement => {
  const {t} = useTranslation();
  return (
    <Tag
      label={t(`vibe.${vibe}`)}
      icon={icon ?? VIBE_ICONS[vibe]}
      tone={usePalette().vibes[vibe]}
    />
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
