import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {IconAction} from '../../components/IconAction';
import {Touchable} from '../../components/Touchable';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {BAR_INSET} from './barInset';
import type {StepSpeech} from './useStepSpeech';

/** One pill in the app bar: the speaker, and the switch for Auto-read. */
export const SpeechControls = ({speech}: {speech: StepSpeech}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const {speaking, autoRead} = speech;

  return (
    <View style={[styles.pill, {backgroundColor: BAR_INSET}]}>
      <IconAction
        icon={speaking ? 'stop' : 'volume-high'}
        label={t(speaking ? 'cook.stopReading' : 'cook.readAloud')}
        color={colors.onBar}
        onPress={speech.toggle}
      />
      <Touchable
        role="switch"
        aria-checked={autoRead}
        aria-label={t('cook.autoRead')}
        onPress={() => speech.setAutoRead(!autoRead)}
        style={[styles.auto, autoRead && {backgroundColor: colors.onBar}]}
      >
        <Text
          variant="labelMedium"
          style={[layout.bold, {color: autoRead ? colors.bar : colors.onBar}]}
        >
          {t('cook.auto')}
        </Text>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {flexDirection: 'row', borderRadius: 22},
  auto: {borderRadius: 22, paddingHorizontal: 6},
});
