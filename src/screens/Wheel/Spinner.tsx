import {type ReactElement, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import {SupportingText} from '../../components/Typography';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Deal} from '../../domain/spin/deal';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {DealActions} from './DealActions';
import {DealNotices, hasNotice} from './DealNotices';
import {HideOffer} from './HideOffer';
import {ResultCard} from './ResultCard';
import {useSpin} from './useSpin';
import {useWheelRoom} from './useWheelRoom';
import type {Visit} from './visit';
import {FORK_RISE, Wheel} from './Wheel';

/** The share of the wheel that the card never covers. Past that, the screen scrolls. */
const ALWAYS_SEEN = 0.42;
const GAP = 12;
/** A phone is given an announcement, and would otherwise hear the card twice. */
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

export const Spinner = ({first, visit}: {first: Deal; visit: Visit}): ReactElement => {
  const {t} = useWords();
  const {deal, stop, rest, motion, spinAgain, play, accept} = useSpin(first, visit.mealType);
  const {size, sideways, fitsDescription} = useWheelRoom(hasNotice(deal));
  const [rejected, setRejected] = useState<RecipeSummary>();
  const shown = stop ? deal.slices[stop.shown] : undefined;
  useAnnouncement(shown && t('wheel.winner', {title: shown.title}));

  const viewRecipe = (): void => {
    accept();
    if (shown) visit.viewRecipe(shown.id);
  };
  const onDeal = (next: Deal, without?: RecipeSummary): void => {
    setRejected(without);
    play(next);
  };

  const buttons = (
    <>
      <ActionButton
        large
        look="tonal"
        label={t('wheel.spinAgain')}
        disabled={!shown}
        onPress={spinAgain}
        style={layout.grow}
      />
      <ActionButton
        large
        look="accent"
        label={t('wheel.viewRecipe')}
        disabled={!shown}
        onPress={viewRecipe}
        style={layout.grow}
      />
    </>
  );
  const notices = <DealNotices deal={deal} visit={visit} />;
  const stage = sideways
    ? {width: size, height: size + FORK_RISE + GAP, marginTop: GAP / 2}
    : {flex: 1, minHeight: FORK_RISE + size * ALWAYS_SEEN, maxHeight: FORK_RISE + size + GAP};

  return (
    <Screen stacked title={visit.title} footer={!sideways && buttons}>
      <ScrollView
        contentContainerStyle={[layout.column, styles.content, sideways && styles.sideways]}
      >
        {!sideways && notices}
        <View style={stage}>
          <View style={styles.wheel}>
            <Wheel
              slices={deal.slices}
              size={size}
              winner={stop?.shown ?? null}
              rest={rest}
              motion={motion}
            />
          </View>
        </View>
        <View style={sideways && styles.beside}>
          {sideways && notices}
          <View aria-live={LIVE}>
            {stop && shown ? (
              <ResultCard
                recipe={shown}
                picks={deal.setup.picks}
                slice={stop.shown}
                size={fitsDescription && !rejected ? 'full' : 'short'}
                isRevealed={stop.shown === stop.won}
                onPress={viewRecipe}
              />
            ) : (
              <SupportingText variant="bodyLarge" style={styles.prompt}>
                {t('wheel.spinning')}
              </SupportingText>
            )}
          </View>
          {sideways && <View style={[layout.wrap, styles.buttons]}>{buttons}</View>}
          <View>
            {rejected && <HideOffer key={rejected.id} recipe={rejected} />}
            {shown && <DealActions deal={deal} visit={visit} shown={shown} onDeal={onDeal} />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 0, paddingTop: 0, paddingBottom: 0},
  sideways: {flexDirection: 'row', alignItems: 'flex-start', gap: 24},
  wheel: {position: 'absolute', top: 0, left: 0, right: 0},
  beside: {flex: 1},
  buttons: {marginVertical: 8},
  prompt: {textAlign: 'center', paddingVertical: 24},
});
