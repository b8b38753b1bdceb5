import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {IconAction} from '../../components/IconAction';
import {Screen} from '../../components/Screen';
import {useWords} from '../../i18n/useWords';
import {readClock} from '../../redux/features/app/services';
import {homeShown} from '../../redux/features/picks/slice';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {EffortPicker} from './EffortPicker';
import {MealPicker} from './MealPicker';
import {NextWheelPictures} from './NextWheelPictures';
import {ResumeCards} from './ResumeCards';
import {Suggestions} from './Suggestions';
import {VibePicker} from './VibePicker';

export const HomeScreen = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {onBar} = usePalette();
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      dispatch(readClock());
      dispatch(homeShown());
    }, [dispatch]),
  );

  return (
    <Screen
      title="Forkspin"
      action={
        <IconAction
          icon="magnify"
          label={t('search.title')}
          color={onBar}
          onPress={() => navigation.navigate('Search')}
        />
      }
      footer={
        <ActionButton
          large
          look="accent"
          icon="silverware-fork"
          label={t('home.spin')}
          onPress={() => navigation.navigate('Wheel')}
          style={layout.grow}
        />
      }
    >
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <ResumeCards />
        <MealPicker />
        <VibePicker />
        <EffortPicker />
        <Suggestions />
      </ScrollView>
      <NextWheelPictures />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 2, paddingBottom: 8},
});
