import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {EmptyState} from '../../components/EmptyState';
import {LiveText} from '../../components/LiveText';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {RecipeSummary} from '../../domain/recipes/types';
import {eligibleRecipes} from '../../domain/spin/picks';
import {selectRules} from '../../redux/features/household/selectors';
import {selectFoundRecipes} from '../../redux/features/search/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {ResultRow, ROW_HEIGHT} from './ResultRow';

const ABOVE_LIST = 170;

export const Results = ({query}: {query: string}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const found = useAppSelector((state) => selectFoundRecipes(state, query));
  const count = eligibleRecipes(found, useAppSelector(selectRules)).length;
  const list = useRef<FlatList<RecipeSummary>>(null);
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
  // A keystroke draws one screenful, and scrolling brings the other rows.
  const firstRows = Math.ceil((useWindowDimensions().height - ABOVE_LIST) / ROW_HEIGHT) + 1;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  useAnnouncement(found.length === 0 ? t('search.nothing') : undefined, {atOnce: true});

  const spin = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Wheel', {of: 'search', query});
  };
  const foundText = t('home.recipes', {count: found.length});

  if (found.length === 0) {
    return (
      <View role="status" style={layout.fill}>
        <EmptyState icon="magnify" title={t('search.nothing')} explanation={t('search.tryFewer')} />
      </View>
    );
  }
  return (
    <>
      <View style={[layout.column, layout.spread, styles.summary]}>
        <View style={styles.count}>
          <LiveText atOnce>
            {count < found.length ? t('search.forWheel', {found: foundText, count}) : foundText}
          </LiveText>
        </View>
        <ActionButton
          look="accent"
          icon="silverware-fork"
          label={t('search.spinThese')}
          onPress={spin}
        />
      </View>
      <FlatList
        ref={list}
        data={scrolledQuery === query ? found : found.slice(0, firstRows)}
        // By place, so that a keystroke rewords the rows and mounts none.
        keyExtractor={(_, index) => String(index)}
        renderItem={({item}) => <ResultRow recipe={item} />}
        initialNumToRender={firstRows}
        windowSize={5}
        onScroll={({nativeEvent}) => nativeEvent.contentOffset.y > 0 && setScrolledQuery(query)}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={[layout.column, styles.rows]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: {paddingTop: 0, paddingBottom: 4},
  count: {flexGrow: 1, flexBasis: 80, minWidth: 'auto'},
  rows: {gap: 0, paddingTop: 0},
});
