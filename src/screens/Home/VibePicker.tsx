import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {LiveText} from '../../components/LiveText';
import {Touchable} from '../../components/Touchable';
import {Heading} from '../../components/Typography';
import {type Vibe, VIBES} from '../../domain/recipes/tags';
import {useWords} from '../../i18n/useWords';
import {vibeToggled} from '../../redux/features/picks/slice';
import {selectMatchCounts} from '../../redux/features/picks/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {VIBE_ICONS} from '../../styles/artwork';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {ThreeColumns} from './ThreeColumns';

const VibeChip = ({vibe}: {vibe: Vibe}): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const checked = useAppSelector((state) => state.picks.vibe === vibe);
  const count = useAppSelector((state) => selectMatchCounts(state)[vibe]);
  const {fill, ink} = usePalette().vibes[vibe];
  const color = checked ? fill : ink;
  const name = t(`vibe.${vibe}`);

  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={`${name}, ${t('home.recipes', {count})}`}
      onPress={() => dispatch(vibeToggled(vibe))}
      style={[styles.chip, {backgroundColor: checked ? ink : fill}]}
    >
      <View style={styles.top}>
        <Icon name={VIBE_ICONS[vibe]} color={color} size={18} />
        <Text variant="labelMedium" style={{color}}>
          {count}
        </Text>
      </View>
      <Text variant="labelLarge" style={[styles.name, {color}]}>
        {name}
      </Text>
    </Touchable>
  );
};

const VibeMeaning = (): ReactElement => {
  const {t} = useWords();
  const vibe = useAppSelector((state) => state.picks.vibe);
  return (
    <LiveText variant="bodySmall" style={styles.meaning}>
      {t(`vibeMeaning.${vibe ?? 'none'}`)}
    </LiveText>
  );
};

export const VibePicker = (): ReactElement => {
  const {t} = useWords();
  return (
    <View style={styles.section}>
      <Heading>{t('home.vibe')}</Heading>
      <ThreeColumns role="radiogroup" aria-label={t('home.vibe')}>
        {VIBES.map((vibe) => (
          <VibeChip key={vibe} vibe={vibe} />
        ))}
      </ThreeColumns>
      <VibeMeaning />
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 4, marginTop: 8},
  chip: {flexGrow: 1, borderRadius: 14, paddingTop: 4, paddingBottom: 2},
  top: {flexDirection: 'row', alignItems: 'center', gap: 4},
  name: {...layout.bold, fontSize: 13, letterSpacing: 0, textAlign: 'center'},
  meaning: {fontSize: 13, letterSpacing: 0},
});
