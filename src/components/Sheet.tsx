import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDismissKey} from '../device/useDismissKey';
import {useWords} from '../i18n/useWords';
import {sheetChanged} from '../redux/features/app/slice';
import {useAppDispatch} from '../redux/hooks';
import {GUTTER, layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {ActionButton} from './ActionButton';
import {useCover} from './CoveredBy';
import {IconAction} from './IconAction';
import {Title} from './Typography';
import {useRevealField} from './useRevealField';
import {useTakeFocus} from './useTakeFocus';
import {useTap} from './useTap';

// Fixed, since a sheet that sizes itself is reported to stay shut on Reanimated 4.
const SNAP_POINTS = ['88%'];

interface Props {
  title: string;
  /** A word such as Done, in place of the cross. */
  closeLabel?: string;
  children: ReactNode;
}

/** The frame of whichever sheet the store says is open. */
export const Sheet = ({title, closeLabel, children}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  const close = (): void => {
    Keyboard.dismiss();
    dispatch(sheetChanged(null));
  };
  useDismissKey(close);
  useCover('sheet');

  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const revealField = useRevealField(scroller, content);

  return (
    <View
      ref={useTakeFocus()}
      tabIndex={-1}
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={close}
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={useTap(close)}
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
          <Title style={styles.title}>{title}</Title>
          {closeLabel ? (
            <ActionButton label={closeLabel} onPress={close} />
          ) : (
            <IconAction icon="close" label={t('common.close')} onPress={close} />
          )}
        </View>
        <BottomSheetScrollView
          ref={scroller}
          onLayout={revealField}
          keyboardShouldPersistTaps="handled"
        >
          <View
            ref={content}
            style={[layout.column, styles.content, {paddingBottom: insets.bottom + GUTTER}]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: {borderTopLeftRadius: 28, borderTopRightRadius: 28},
  grip: {alignSelf: 'center', width: 32, height: 4, marginTop: 10, borderRadius: 2},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingTop: 0,
    paddingBottom: 4,
  },
  title: {flexGrow: 1},
  content: {gap: 12, paddingTop: 4},
});
