import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {ActionButton} from '../components/ActionButton';
import {EmptyState} from '../components/EmptyState';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {Screen} from '../components/Screen';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {goHome} from './routes';

export const LoadingScreen = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Screen title="Forkspin">
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={usePalette().primary}
        style={layout.fill}
      />
    </Screen>
  );
};

const CrashScreen = ({onLeave}: {onLeave: () => void}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const leave = (): void => {
    goHome(navigation);
    onLeave();
  };
  return (
    <Screen title="Forkspin">
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        explanation={t('crash.explanation')}
      >
        <ActionButton label={t('common.goHome')} onPress={leave} />
      </EmptyState>
    </Screen>
  );
};

/** A crash stays within its screen, and the timers keep running. */
export const guardScreen = ({children}: {children: ReactElement}): ReactElement => (
  <ErrorBoundary fallback={(reset) => <CrashScreen onLeave={reset} />}>{children}</ErrorBoundary>
);
