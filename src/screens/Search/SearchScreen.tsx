import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconAction} from '../../components/IconAction';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {selectRecipeFinder} from '../../redux/features/search/selectors';
import {useAppStore} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {Results} from './Results';
import {Starters} from './Starters';

/** After the screen has come in, and before a hand has reached the keys. */
const INDEX_AFTER_MS = 250;

export const SearchScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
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
          {/* Paper's search bar has two buttons under 44 points, one of which does nothing. */}
          <View style={[styles.bar, {backgroundColor: colors.surfaceVariant}]}>
            <Icon name="magnify" color={colors.onSurfaceVariant} />
            <TextInput
              autoFocus
              role="searchbox"
              aria-label={t('search.title')}
              placeholder={t('search.placeholder')}
              placeholderTextColor={colors.onSurfaceVariant}
              selectionColor={colors.primary}
              value={query}
              onChangeText={setQuery}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              keyboardAppearance={dark ? 'dark' : 'light'}
              maxLength={120}
              style={[styles.input, {color: colors.onSurface}]}
            />
            {query !== '' && (
              <IconAction icon="close" label={t('search.clear')} onPress={() => setQuery('')} />
            )}
          </View>
        </View>
        {query.trim() ? <Results query={query} /> : <Starters onSearch={setQuery} />}
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  top: {paddingTop: 12, paddingBottom: 8},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 26,
    paddingLeft: 16,
    paddingRight: 4,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
