import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import {readClock} from '../../redux/features/app/services';
import {homeShown} from '../../redux/features/picks/slice';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {EffortPicker} from './EffortPicker';
import {MealPicker} from './MealPicker';
import {ResumeCards} from './ResumeCards';
import {Suggestions} from './Suggestions';
import {VibePicker} from './VibePicker';

export const HomeScreen = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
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
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12, paddingTop: 8, paddingBottom: 4},
});
