import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {EmptyState} from '../../components/EmptyState';
import {LiveText} from '../../components/LiveText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {eligibleRecipes} from '../../domain/spin/picks';
import {useWords} from '../../i18n/useWords';
import {selectRules} from '../../redux/features/household/selectors';
import {selectFoundRecipes} from '../../redux/features/search/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {ResultRow, ROW_HEIGHT} from './ResultRow';

const ABOVE_LIST = 170;

export const Results = ({query}: {query: string}): ReactElement => {
  const {t} = useWords();
  const navigation = useNavigation();
  const found = useAppSelector((state) => selectFoundRecipes(state, query));
  const count = eligibleRecipes(found, useAppSelector(selectRules)).length;
  const list = useRef<ScrollView>(null);
  // A keystroke draws one screenful, and scrolling adds the next.
  const screenful = Math.ceil((useWindowDimensions().height - ABOVE_LIST) / ROW_HEIGHT) + 1;
  const [scrolled, setScrolled] = useState({query, screenfuls: 1});
  const screenfuls = scrolled.query === query ? scrolled.screenfuls : 1;

  const drawAhead = ({contentOffset: {y}}: NativeScrollEvent): void => {
    const wanted = y > 0 ? Math.ceil(y / (screenful * ROW_HEIGHT)) + 2 : 1;
    if (wanted > screenfuls) setScrolled({query, screenfuls: wanted});
  };

  useEffect(() => {
    list.current?.scrollTo({y: 0, animated: false});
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
      <ScrollView
        ref={list}
        onScroll={({nativeEvent}) => drawAhead(nativeEvent)}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={[layout.column, styles.rows]}
      >
        {/* Keyed by place, so that a keystroke rewords the rows and mounts none. */}
        {found.slice(0, screenfuls * screenful).map((recipe, place) => (
          <ResultRow key={place} recipe={recipe} />
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {paddingTop: 0, paddingBottom: 4},
  count: {flexGrow: 1, flexBasis: 80, minWidth: 'auto'},
  rows: {gap: 0, paddingTop: 0},
});
