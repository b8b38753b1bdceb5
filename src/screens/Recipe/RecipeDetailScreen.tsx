import {type ReactElement, useRef, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, useWindowDimensions, View} from 'react-native';

import {RecipeGate} from '../../components/RecipeGate';
import {Screen} from '../../components/Screen';
import {FIELD_MARGIN, useRevealField} from '../../components/useRevealField';
import {useKeyboardOpen} from '../../device/useKeyboardOpen';
import {mealTypeFor} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import type {StackProps, StackRoutes} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {FavoriteHeart} from './FavoriteHeart';
import {Ingredients} from './Ingredients';
import {Method} from './Method';
import {NoteField} from './NoteField';
import {Overview} from './Overview';
import {ServingsProvider} from './servings';
import {ShareIngredients} from './ShareIngredients';
import {StartCooking} from './StartCooking';

/** A phone on its side, where the keyboard leaves room for the note or the footer but not both. */
const SHORT_WINDOW = 500;

const RecipePage = ({
  recipe,
  route,
}: {
  recipe: Recipe;
  route: StackRoutes['Recipe'];
}): ReactElement => {
  const {t} = useWords();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealNote = useRevealField(scroller, content);
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const {height} = useWindowDimensions();
  const cramped = useKeyboardOpen() && height < SHORT_WINDOW;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen
        stacked
        title={t('recipe.title')}
        action={
          <>
            <ShareIngredients recipe={recipe} />
            <FavoriteHeart recipeId={recipe.id} />
          </>
        }
        footer={!cramped && <StartCooking recipe={recipe} occasion={route} />}
      >
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          onLayout={({nativeEvent}) => {
            if (height < SHORT_WINDOW) setRoomHeight(nativeEvent.layout.height);
            revealNote();
          }}
          onContentSizeChange={revealNote}
        >
          <View ref={content}>
            <Overview recipe={recipe} mealType={mealTypeFor(recipe, route)} />
            <View style={layout.column}>
              <Ingredients recipe={recipe} />
              <Method recipe={recipe} />
              <NoteField
                recipeId={recipe.id}
                room={cramped ? roomHeight - FIELD_MARGIN : Infinity}
              />
            </View>
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
};

export const RecipeDetailScreen = ({route: {params}}: StackProps<'Recipe'>): ReactElement => (
  <RecipeGate id={params.id}>
    {(recipe) => (
      <ServingsProvider recipe={recipe} logged={params.servings}>
        <RecipePage recipe={recipe} route={params} />
      </ServingsProvider>
    )}
  </RecipeGate>
);
