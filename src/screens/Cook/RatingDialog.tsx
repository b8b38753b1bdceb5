import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SupportingText} from '../../components/Typography';
import {type Rating, RATINGS} from '../../domain/history/types';
import {rateMeal} from '../../redux/features/history/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props {
  mealId: string;
  onDone: () => void;
}

export const RatingDialog = ({mealId, onDone}: Props): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();

  const rate = async (rating: Rating): Promise<void> => {
    if (await dispatch(rateMeal(mealId, rating))) onDone();
  };

  return (
    <Dialog title={t('cook.rating.title')} onDismiss={onDone}>
      <SupportingText variant="bodyLarge">{t('cook.rating.logged')}</SupportingText>
      <View style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            aria-label={t('common.stars', {count: rating})}
            onPress={() => void rate(rating)}
            style={layout.fill}
          >
            <Icon name="star-outline" color={colors.tertiary} size={42} />
          </Touchable>
        ))}
      </View>
      <ActionButton look="text" label={t('cook.rating.skip')} onPress={onDone} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', minHeight: 56},
});
