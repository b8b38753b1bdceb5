import {type ReactElement, useState} from 'react';
import {Platform, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {ActionButton} from '../../components/ActionButton';
import {ClearDataButton} from '../../components/ClearDataButton';
import {EmptyState} from '../../components/EmptyState';
import {ErrorText} from '../../components/Typography';
import {restart} from '../../device/restart';
import {useWords} from '../../i18n/useWords';
import type {OpenFailure} from '../../redux/features/app/slice';
import {discardDatabase, openApp} from '../../redux/features/app/startUp';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

export const StartFailureScreen = ({failure}: {failure: OpenFailure}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const [clearFailed, setClearFailed] = useState(false);
  const retry = (): void => restart(() => void dispatch(openApp()));
  const startAfresh = async (): Promise<void> => {
    if (await discardDatabase()) retry();
    else setClearFailed(true);
  };
  // In a browser, the usual cause is another tab that holds the file.
  const cause = failure === 'unreadable' && Platform.OS === 'web' ? 'otherTab' : failure;

  return (
    <SafeAreaView style={[layout.fill, {backgroundColor: colors.bar}]}>
      <View role="main" style={[layout.fill, {backgroundColor: colors.background}]}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('startFailure.title')}
          explanation={t(`startFailure.${cause}`)}
        >
          <ActionButton large icon="refresh" label={t('common.retry')} onPress={retry} />
          <ClearDataButton onClear={() => void startAfresh()} />
          {clearFailed && <ErrorText>{t('message.clearFailed')}</ErrorText>}
        </EmptyState>
      </View>
    </SafeAreaView>
  );
};
