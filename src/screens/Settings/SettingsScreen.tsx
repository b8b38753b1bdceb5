import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {ClearDataButton} from '../../components/ClearDataButton';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {SupportingText, Heading} from '../../components/Typography';
import {UnitsToggle} from '../../components/UnitsToggle';
import {LANGUAGES, type Translated} from '../../domain/language';
import {THEMES} from '../../domain/settings/settings';
import {useWords} from '../../i18n/useWords';
import {clearAllData} from '../../redux/features/app/clearAllData';
import {changeSetting} from '../../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {BackupSettings} from './BackupSettings';
import {SpeechSettings} from './SpeechSettings';

/** Each in its own language, for whoever cannot read the present one. */
const LANGUAGE_NAMES: Translated = {en: 'English', fr: 'Français', es: 'Español'};

export const SettingsScreen = (): ReactElement => {
  const {t, language} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const theme = useAppSelector((state) => state.settings.theme);

  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerStyle={layout.column}>
        <Card>
          <Heading>{t('settings.language')}</Heading>
          <Segments
            label={t('settings.language')}
            segments={LANGUAGES.map((value) => ({value, label: LANGUAGE_NAMES[value]}))}
            selected={language}
            onSelect={(value) => void dispatch(changeSetting('language', value))}
          />
        </Card>
        <Card>
          <Heading>{t('units.title')}</Heading>
          <UnitsToggle />
        </Card>
        <SpeechSettings />
        <Card>
          <Heading>{t('settings.theme')}</Heading>
          <Segments
            label={t('settings.theme')}
            segments={THEMES.map((value) => ({value, label: t(`settings.themes.${value}`)}))}
            selected={theme}
            onSelect={(value) => void dispatch(changeSetting('theme', value))}
          />
        </Card>
        <BackupSettings />
        <Card style={{borderColor: colors.error}}>
          <Heading style={{color: colors.error}}>{t('settings.yourData')}</Heading>
          <ClearDataButton onClear={() => void dispatch(clearAllData())} />
        </Card>
        <Card>
          <SupportingText>{t('settings.privacy')}</SupportingText>
          <ListRow
            title={t('licences.title')}
            left={<Icon name="scale-balance" color={colors.primary} />}
            onPress={() => navigation.navigate('Licences')}
          />
        </Card>
        <SupportingText style={layout.centeredText}>
          {t('settings.version', {version})}
        </SupportingText>
      </ScrollView>
    </Screen>
  );
};
