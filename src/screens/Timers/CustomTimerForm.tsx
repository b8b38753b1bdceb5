import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {ErrorText, Heading} from '../../components/Typography';
import {readCustomLength} from '../../domain/timers/customLength';
import {MAX_LABEL_LENGTH} from '../../domain/timers/timer';
import {lengthOfTime} from '../../i18n/phrases';
import {startTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {SheetInput} from './SheetInput';

const BLANK = {label: '', hours: '', minutes: '', seconds: ''};

export const CustomTimerForm = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(BLANK);
  const [error, setError] = useState<'notANumber' | 'outOfRange' | null>(null);

  const submit = async (): Promise<void> => {
    const length = readCustomLength(typed);
    setError('error' in length ? length.error : null);
    if ('error' in length) return;

    Keyboard.dismiss();
    // Emptied at once, so that a double tap cannot start two.
    setTyped(BLANK);
    const label =
      typed.label.trim() || t('timers.defaultLabel', {length: lengthOfTime(t, length.seconds)});
    const started = await dispatch(
      startTimer({label, totalSec: length.seconds, checkSec: 0, stepRef: null}),
    );
    if (!started) setTyped(typed);
  };

  const bind = (name: keyof typeof BLANK): Parameters<typeof Field>[0] => ({
    Input: SheetInput,
    label: t(`timers.form.${name}`),
    value: typed[name],
    onChangeText: (text) => setTyped((before) => ({...before, [name]: text})),
    onSubmitEditing: () => void submit(),
  });

  return (
    <Card>
      <Heading>{t('timers.form.title')}</Heading>
      <Field {...bind('label')} maxLength={MAX_LABEL_LENGTH} />
      <View style={layout.wrap}>
        {(['hours', 'minutes', 'seconds'] as const).map((name) => (
          <Field
            key={name}
            {...bind(name)}
            inputMode="decimal"
            placeholder="0"
            maxLength={8}
            frameStyle={layout.grow}
            style={styles.number}
          />
        ))}
      </View>
      {error && <ErrorText>{t(`timers.form.${error}`)}</ErrorText>}
      <ActionButton
        large
        icon="play"
        label={t('timers.form.start')}
        onPress={() => void submit()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  number: {width: 72, minWidth: '100%', textAlign: 'center'},
});
