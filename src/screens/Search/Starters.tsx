import {Fragment, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Heading} from '../../components/Typography';
import {useWords} from '../../i18n/useWords';
import {useRecentRecipes} from '../../redux/features/search/useRecentRecipes';
import {layout} from '../../styles/layout';
import {ResultRow} from './ResultRow';

/** What shows while nothing is typed. */
export const Starters = ({onSearch}: {onSearch: (query: string) => void}): ReactElement | null => {
  const {t} = useWords();
  const recent = useRecentRecipes();
  if (!recent) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    >
      {(['winners', 'cooked'] as const)
        .filter((kind) => recent[kind].length > 0)
        .map((kind) => (
          <Fragment key={kind}>
            <Heading style={styles.heading}>{t(`search.${kind}`)}</Heading>
            {recent[kind].map((recipe) => (
              <ResultRow key={recipe.id} recipe={recipe} />
            ))}
          </Fragment>
        ))}
      <Heading style={styles.heading}>{t('search.ideas')}</Heading>
      <View style={layout.wrap}>
        {t('search.examples')
          .split(',')
          .map((example) => (
            <ActionButton
              key={example}
              look="tonal"
              icon="magnify"
              label={example}
              onPress={() => onSearch(example)}
            />
          ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 0},
  heading: {marginTop: 8, marginBottom: 6},
});
