import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {Stepper} from '../../components/Stepper';
import {Toggle} from '../../components/Toggle';
import {Heading} from '../../components/Typography';
import {SPEECH_RATE, stepSpeechRate} from '../../domain/settings/settings';
import {useWords} from '../../i18n/useWords';
import {changeSetting, updateSetting} from '../../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

export const SpeechSettings = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const rate = useAppSelector((state) => state.settings.speechRate);
  const autoRead = useAppSelector((state) => state.settings.autoRead);
  const stepRate = (direction: number): void =>
    void dispatch(updateSetting('speechRate', (before) => stepSpeechRate(before, direction)));

  return (
    <Card>
      <Heading>{t('settings.speech')}</Heading>
      <View style={layout.spread}>
        <Text variant="bodyLarge" style={layout.shrink}>
          {t('settings.speechRate')}
        </Text>
        <Stepper
          value={t('settings.rate', {rate})}
          down={{label: t('settings.slower'), possible: rate > SPEECH_RATE.min}}
          up={{label: t('settings.faster'), possible: rate < SPEECH_RATE.max}}
          onStep={stepRate}
        />
      </View>
      <Toggle
        label={t('settings.autoRead')}
        on={autoRead}
        onChange={(on) => void dispatch(changeSetting('autoRead', on))}
      />
    </Card>
  );
};
