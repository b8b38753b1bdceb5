import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Fact} from '../../components/Fact';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {Deal} from '../../domain/spin/deal';
import {MIN_CANDIDATES} from '../../domain/spin/picks';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import type {Visit} from './visit';

export const hasNotice = ({relaxed, candidates}: Deal): boolean =>
  relaxed.length > 0 || candidates.length < MIN_CANDIDATES;

export const DealNotices = ({deal, visit}: {deal: Deal; visit: Visit}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const {vibe, effort} = deal.setup.picks;
  const pickNames = {vibe: vibe && t(`vibe.${vibe}`), effort: effort && t(`effort.${effort}`)};
  const reasons = deal.relaxed.map(({filter, reason, matches}) =>
    t(`wheel.relaxed.${filter}.${reason}`, {count: matches, pick: pickNames[filter]}),
  );
  const count = deal.candidates.length;
  const fromSaved = useAppSelector(
    ({online}) => online.offline || (visit.isFromHome && online.failedFor[visit.mealType] === true),
  );
  const notice = (count < MIN_CANDIDATES ? [t('wheel.few', {count}), ...reasons] : reasons).join(
    ' ',
  );
  useAnnouncement(notice, {atOnce: true});
  useAnnouncement(fromSaved ? t('wheel.savedRecipes') : undefined, {atOnce: true});

  return (
    <View>
      {/* Its line is always there, since a fetch can fail at any moment. */}
      <View style={styles.line}>
        {fromSaved && (
          <View role="status">
            <Fact icon="cloud-off-outline" text={t('wheel.savedRecipes')} />
          </View>
        )}
      </View>
      {hasNotice(deal) && (
        <View role="status" style={[styles.notice, {backgroundColor: colors.tertiaryContainer}]}>
          <Text variant="bodySmall" style={[styles.text, {color: colors.onTertiaryContainer}]}>
            {notice}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {minHeight: 21, alignItems: 'center', justifyContent: 'center'},
  notice: {borderRadius: 12, paddingHorizontal: 10, paddingVertical: 5, marginBottom: 4},
  text: {fontSize: 13, lineHeight: 17, letterSpacing: 0, textAlign: 'center'},
});
