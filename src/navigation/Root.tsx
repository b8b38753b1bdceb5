import {hide as hideSplash} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {CoveredBy} from '../components/CoveredBy';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {applyAppearance} from '../device/appearance';
import {useAppSelector} from '../redux/hooks';
import {StartFailureScreen} from '../screens/StartFailure/StartFailureScreen';
import {AlarmFrame} from '../screens/Timers/AlarmFrame';
import {layout} from '../styles/layout';
import {darkTheme, lightTheme} from '../styles/themes';
import {fetchParts, GestureRoot} from './lazy';
import {Navigators} from './Navigators';
import {CrashNotice} from './ScreenStates';

export const Root = (): ReactElement => {
  const {t} = useTranslation();
  const failure = useAppSelector((state) => state.app.failure);
  const opened = useAppSelector((state) => state.app.stage !== 'opening');
  const language = useAppSelector((state) => state.settings.language);
  const choice = useAppSelector((state) => state.settings.theme);
  const deviceScheme = useColorScheme();
  const theme = (choice === 'system' ? deviceScheme : choice) === 'dark' ? darkTheme : lightTheme;

  useEffect(
    () => applyAppearance({language, choice, background: theme.colors.background}),
    [language, choice, theme],
  );

  useEffect(() => {
    if (opened || failure) hideSplash();
    if (opened) fetchParts();
  }, [opened, failure]);

  return (
    <GestureRoot style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <StatusBar style="light" />
          <ErrorBoundary
            fallback={(reset) => <CrashNotice label={t('common.retry')} onPress={reset} />}
          >
            {failure ? (
              <CoveredBy layer="dialog">
                <StartFailureScreen failure={failure} />
              </CoveredBy>
            ) : (
              // Rendered while the database opens, and shown once it has.
              <View style={opened ? layout.fill : styles.hidden}>
                <AlarmFrame>
                  <CoveredBy layer="dialog">
                    <Navigators />
                  </CoveredBy>
                </AlarmFrame>
              </View>
            )}
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
};

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
