import {type ReactElement, useEffect} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Deal} from '../../domain/spin/deal';
import {useWords} from '../../i18n/useWords';
import {newSession, recordSpin} from '../../redux/features/picks/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {DealActions} from './DealActions';
import {DealNotices} from './DealNotices';
import {ResultCard} from './ResultCard';
import type {Visit} from './visit';

interface Props {
  deal: Deal;
  recipe: RecipeSummary;
  visit: Visit;
}

/** One recipe needs no wheel. */
export const OnlyDish = ({deal, recipe, visit}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {width, height} = useWindowDimensions();
  const {mealType} = visit;

  useEffect(() => {
    void dispatch(recordSpin({...newSession(deal, mealType), resultId: recipe.id}));
  }, [deal, dispatch, mealType, recipe.id]);

  const view = (): void => visit.viewRecipe(recipe.id);
  return (
    <Screen
      stacked
      title={visit.title}
      footer={
        <ActionButton
          large
          look="accent"
          label={t('wheel.viewRecipe')}
          onPress={view}
          style={layout.grow}
        />
      }
    >
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <DealNotices deal={deal} visit={visit} />
        <View style={styles.stage}>
          <ResultCard
            recipe={recipe}
            picks={deal.setup.picks}
            slice={0}
            size={width > height ? 'full' : 'poster'}
            isRevealed
            onPress={view}
          />
        </View>
        <DealActions deal={deal} visit={visit} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 8, paddingTop: 0, paddingBottom: 0},
  stage: {flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 520, justifyContent: 'center'},
});
