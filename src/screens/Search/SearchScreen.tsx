import {type ReactElement, useEffect, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useWords} from '../../i18n/useWords';
import {selectRecipeFinder} from '../../redux/features/search/selectors';
import {useAppStore} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {Results} from './Results';
import {Starters} from './Starters';

/** After the screen has come in, and before a hand has reached the keys. */
const INDEX_AFTER_MS = 250;

export const SearchScreen = (): ReactElement => {
  const {t} = useWords();
  const store = useAppStore();
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => selectRecipeFinder(store.getState()), INDEX_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [store]);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen stacked title={t('search.bar')}>
        <View style={[layout.column, styles.top]}>
          <SearchField
            autoFocus
            label={t('search.title')}
            placeholder={t('search.placeholder')}
            query={query}
            onChange={setQuery}
          />
        </View>
        {query.trim() ? <Results query={query} /> : <Starters onSearch={setQuery} />}
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  top: {paddingTop: 12, paddingBottom: 8},
});
