import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconAction} from '../../components/IconAction';
import {AlertsBanner} from '../../components/timers/AlertsBanner';
import {Aside, Heading} from '../../components/Typography';
import {useTakeFocus} from '../../components/useTakeFocus';
import {useDismissKey} from '../../device/useDismissKey';
import {isActive} from '../../domain/timers/timerList';
import {sheetToggled} from '../../redux/features/timers/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {GUTTER, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {CustomTimerForm} from './CustomTimerForm';
import {TimerRow} from './TimerRow';

// Fixed, since a sheet that sizes itself is reported to stay shut on Reanimated 4.
const SNAP_POINTS = ['88%'];

export const TimersSheet = (): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const timers = useAppSelector((state) => state.timers.list).filter(isActive);

  const close = useCallback(() => {
    Keyboard.dismiss();
    dispatch(sheetToggled(false));
  }, [dispatch]);
  useDismissKey(close);

  return (
    <View
      ref={useTakeFocus()}
      tabIndex={-1}
      role="dialog"
      aria-modal
      aria-label={t('timers.title')}
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        />
        <BottomSheet
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          // Room to over-drag is room that a browser scrolls into when a field takes focus.
          overDragResistanceFactor={0}
          enableOverDrag={false}
          onClose={close}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          // As one accessible element, it would hide its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.elevation.level2,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <View style={[styles.grip, {backgroundColor: colors.outline}]} />
          <View style={[layout.column, styles.header]}>
            <Heading variant="titleLarge">{t('timers.title')}</Heading>
            <IconAction icon="close" label={t('common.close')} onPress={close} />
          </View>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[layout.column, styles.content, {paddingBottom: insets.bottom + GUTTER}]}>
              <AlertsBanner />
              {timers.length === 0 && <Aside variant="bodyLarge">{t('timers.none')}</Aside>}
              {timers.map((timer) => (
                <TimerRow key={timer.id} timer={timer} />
              ))}
              <CustomTimerForm />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: {borderTopLeftRadius: 28, borderTopRightRadius: 28},
  grip: {alignSelf: 'center', width: 32, height: 4, marginTop: 10, borderRadius: 2},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 0,
    paddingRight: 8,
  },
  content: {gap: 12, paddingTop: 4},
});
