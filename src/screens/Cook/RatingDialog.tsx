import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SupportingText} from '../../components/Typography';
import type {Cook} from '../../domain/cooking/cook';
import {type Rating, RATINGS} from '../../domain/history/types';
import {useWords} from '../../i18n/useWords';
import {selectNote} from '../../redux/features/history/notes';
import {rateMeal} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {NoteField} from '../Recipe/NoteField';
import {HideOffer} from './HideOffer';

const POOR_UP_TO = 2;
const NOTE_HEIGHT = 104;

interface Props {
  cook: Cook;
  onDone: () => void;
}

export const RatingDialog = ({cook: {id, recipeId}, onDone}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const hasNote = useAppSelector((state) => selectNote(state, recipeId) !== undefined);
  const isHidden = useAppSelector((state) => state.settings.hiddenRecipeIds.includes(recipeId));
  const [offersHiding, setOffersHiding] = useState(false);
  const [writing, setWriting] = useState(false);

  const rate = async (rating: Rating): Promise<void> => {
    if (!(await dispatch(rateMeal(id, rating)))) return;
    if (rating <= POOR_UP_TO && !isHidden) setOffersHiding(true);
    else onDone();
  };

  if (offersHiding)
    return (
      <Dialog key="hide" title={t('cook.rating.hide.title')} onDismiss={onDone}>
        <HideOffer recipeId={recipeId} onDone={onDone} />
      </Dialog>
    );

  return (
    <Dialog title={t('cook.rating.title')} onDismiss={onDone}>
      {/* At the top, where a keyboard leaves it in view. */}
      {writing ? (
        <NoteField recipeId={recipeId} room={NOTE_HEIGHT} />
      ) : (
        <SupportingText variant="bodyLarge">{t('cook.rating.logged')}</SupportingText>
      )}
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
      <View style={layout.spread}>
        {!writing && (
          <ActionButton
            look="text"
            icon="pencil-outline"
            label={t(hasNote ? 'cook.rating.addToNote' : 'cook.rating.addNote')}
            onPress={() => setWriting(true)}
          />
        )}
        <ActionButton
          look="text"
          label={t(writing ? 'cook.rating.skipStars' : 'cook.rating.skip')}
          onPress={onDone}
          style={styles.skip}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', minHeight: 56},
  skip: {marginLeft: 'auto'},
});
