import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {ActionButton} from '../components/ActionButton';
import {EmptyState} from '../components/EmptyState';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {Screen} from '../components/Screen';
import {useWords} from '../i18n/useWords';
import {useAppSelector} from '../redux/hooks';
import {usePalette} from '../styles/themes';
import {goHome} from './routes';

export const LoadingView = (): ReactElement => {
  const {t} = useWords();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={usePalette().primary}
      style={styles.loading}
    />
  );
};

export const CrashNotice = ({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement => {
  const {t} = useWords();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('crash.title')}
      explanation={t('crash.explanation')}
    >
      <ActionButton label={label} onPress={onPress} />
    </EmptyState>
  );
};

const CrashScreen = ({onLeave}: {onLeave: () => void}): ReactElement => {
  const {t} = useWords();
  const navigation = useNavigation();
  const leave = (): void => {
    goHome(navigation);
    onLeave();
  };
  return (
    <Screen title="Forkspin">
      <CrashNotice label={t('common.goHome')} onPress={leave} />
    </Screen>
  );
};

/** The others draw on the history or the cache, which are read after the first screen. */
const FIRST_SCREENS = ['Tabs', 'Home'];

const OnceLoaded = ({name, children}: {name: string; children: ReactElement}): ReactElement => {
  const isLoaded = useAppSelector(
    ({app: {stage}}) => stage === 'complete' || (stage === 'recipePage' && name === 'Recipe'),
  );
  return isLoaded ? children : <LoadingView />;
};

/** A crash stays within its screen, and the timers keep running. */
export const guardScreen = ({
  route,
  children,
}: {
  route: {name: string};
  children: ReactElement;
}): ReactElement => (
  <ErrorBoundary fallback={(reset) => <CrashScreen onLeave={reset} />}>
    {FIRST_SCREENS.includes(route.name) ? (
      children
    ) : (
      <OnceLoaded name={route.name}>{children}</OnceLoaded>
    )}
  </ErrorBoundary>
);

const styles = StyleSheet.create({
  loading: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
