import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {Dialog} from '../../components/Dialog';
import {Touchable} from '../../components/Touchable';
import {SupportingText} from '../../components/Typography';
import {useWords} from '../../i18n/useWords';
import {selectTimeLimitCounts} from '../../redux/features/picks/selectors';
import {timeLimitPicked} from '../../redux/features/picks/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {CARD_RADIUS, layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {ThreeColumns} from './ThreeColumns';

export const TimeLimitDialog = ({onClose}: {onClose: () => void}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const limit = useAppSelector((state) => state.picks.timeLimit);
  const choices = useAppSelector(selectTimeLimitCounts);

  return (
    <Dialog title={t('home.timeLimit')} onDismiss={onClose}>
      <SupportingText>{t('home.timeLimitMeaning')}</SupportingText>
      <ThreeColumns role="radiogroup" aria-label={t('home.timeLimit')}>
        {choices.map(({minutes, count}) => {
          const checked = minutes === limit;
          const color = checked ? colors.onPrimary : colors.onSurface;
          const name = minutes ? t('length.minutes', {value: minutes}) : t('home.noLimit');
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={checked}
              aria-label={`${name}, ${t('home.recipes', {count})}`}
              onPress={() => {
                dispatch(timeLimitPicked(minutes));
                onClose();
              }}
              style={[
                styles.choice,
                {backgroundColor: checked ? colors.primary : colors.secondaryContainer},
              ]}
            >
              <Text variant="titleSmall" style={[layout.bold, styles.text, {color}]}>
                {name}
              </Text>
              <Text variant="bodySmall" style={[styles.text, {color}]}>
                {t('home.recipes', {count})}
              </Text>
            </Touchable>
          );
        })}
      </ThreeColumns>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  choice: {flexGrow: 1, borderRadius: CARD_RADIUS, paddingVertical: 12},
  text: {letterSpacing: 0, textAlign: 'center'},
});
