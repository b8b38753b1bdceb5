import {type ReactElement, useDeferredValue, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';

import {RecipeGate} from '../../components/RecipeGate';
import {Screen} from '../../components/Screen';
import {mealTypeFor, type Occasion} from '../../domain/cooking/cook';
import {clampServings} from '../../domain/recipes/servings';
import type {Recipe} from '../../domain/recipes/types';
import type {StackProps} from '../../navigation/routes';
import {useAppStore} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {FavoriteHeart} from './FavoriteHeart';
import {Ingredients} from './Ingredients';
import {Method} from './Method';
import {NoteField} from './NoteField';
import {Overview} from './Overview';
import {StartCooking} from './StartCooking';

const RecipePage = ({recipe, occasion}: {recipe: Recipe; occasion: Occasion}): ReactElement => {
  const {t} = useTranslation();
  const store = useAppStore();
  const [firstServings] = useState(() => {
    const {cook} = store.getState();
    return cook?.recipeId === recipe.id ? cook.servings : clampServings(recipe.baseServings);
  });
  // Not state, so that a step of the servings renders the ingredients and not the page.
  const servings = useRef(firstServings);
  // What is below the fold follows the first frame.
  const showAll = useDeferredValue(true, false);

  const scroller = useRef<ScrollView>(null);
  const [writing, setWriting] = useState(false);
  // The note is last on the page, so this keeps it in view as the keyboard rises or the note grows.
  const revealNote = (): void => {
    if (writing) scroller.current?.scrollToEnd();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen
        stacked
        title={t('recipe.title')}
        action={<FavoriteHeart recipeId={recipe.id} />}
        footer={
          <StartCooking recipe={recipe} getServings={() => servings.current} occasion={occasion} />
        }
      >
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          onLayout={revealNote}
          onContentSizeChange={revealNote}
        >
          <Overview recipe={recipe} mealType={mealTypeFor(recipe, occasion)} />
          <View style={layout.column}>
            <Ingredients
              recipe={recipe}
              firstServings={firstServings}
              onServings={(chosen) => {
                servings.current = chosen;
              }}
            />
            {showAll && <Method recipe={recipe} />}
            {showAll && <NoteField recipeId={recipe.id} onWriting={setWriting} />}
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
};

export const RecipeDetailScreen = ({route: {params}}: StackProps<'Recipe'>): ReactElement => (
  <RecipeGate id={params.id}>
    {(recipe) => <RecipePage recipe={recipe} occasion={params} />}
  </RecipeGate>
);
