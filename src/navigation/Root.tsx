import {hide as hideSplash} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from '../components/ErrorBoundary';
import {applyAppearance} from '../device/appearance';
import {useAppSelector} from '../redux/hooks';
import {darkTheme, lightTheme} from '../styles/themes';
import {deferred, DeferredProvider} from './deferred';
import {Navigators} from './Navigators';

const StartFailureScreen = deferred((parts) => parts.StartFailureScreen);
const Rehearsal = deferred((parts) => parts.Rehearsal);
const MessageBar = deferred((parts) => parts.MessageBar);

export const Root = (): ReactElement => {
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
  }, [opened, failure]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={theme}>
        <StatusBar style="light" />
        <DeferredProvider>
          {failure ? (
            <StartFailureScreen failure={failure} />
          ) : (
            // Rendered while the database opens, and shown once it has.
            <View style={opened ? styles.shown : styles.hidden}>
              <Navigators />
            </View>
          )}
          <MessageBar />
          <ErrorBoundary fallback={() => null}>
            <Rehearsal />
          </ErrorBoundary>
        </DeferredProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});
