import {hide as hideSplash} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {CoveredBy} from '../components/CoveredBy';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {applyAppearance} from '../device/appearance';
import {useWords} from '../i18n/useWords';
import {useAppSelector} from '../redux/hooks';
import {selectIsOpen} from '../redux/services';
import {StartFailureScreen} from '../screens/StartFailure/StartFailureScreen';
import {AlarmFrame} from '../screens/Timers/AlarmFrame';
import {layout} from '../styles/layout';
import {darkTheme, lightTheme} from '../styles/themes';
import {fetchParts, GestureRoot} from './lazy';
import {Navigators} from './Navigators';
import {CrashNotice} from './ScreenStates';

export const Root = (): ReactElement => {
  const {t, language} = useWords();
  const failure = useAppSelector((state) => state.app.failure);
  const opened = useAppSelector(selectIsOpen);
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
              <AlarmFrame>
                <CoveredBy layer="dialog">
                  <Navigators />
                </CoveredBy>
              </AlarmFrame>
            )}
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
};
