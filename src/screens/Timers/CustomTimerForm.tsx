import {getFixedT} from 'i18next';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Card} from '../../components/Card';
import {Field, type FieldProps} from '../../components/Field';
import {ErrorText, Heading} from '../../components/Typography';
import {mapLanguages} from '../../domain/language';
import {readCustomLength} from '../../domain/timers/customLength';
import {MAX_LABEL_LENGTH} from '../../domain/timers/timer';
import {lengthOfTime} from '../../i18n/phrases';
import {useWords} from '../../i18n/useWords';
import {startTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {SheetInput} from './SheetInput';

const BLANK = {label: '', hours: '', minutes: '', seconds: ''};

export const CustomTimerForm = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(BLANK);
  const [error, setError] = useState<'notANumber' | 'outOfRange' | null>(null);
  const [startedCount, setStartedCount] = useState(0);

  const submit = (): void => {
    const length = readCustomLength(typed);
    setError('error' in length ? length.error : null);
    if ('error' in length) return;

    Keyboard.dismiss();
    const label = mapLanguages((language) => {
      const inLanguage = getFixedT(language);
      return (
        typed.label.trim() ||
        inLanguage('timers.defaultLabel', {length: lengthOfTime(inLanguage, length.seconds)})
      );
    });
    if (!dispatch(startTimer({label, totalSec: length.seconds, nudges: [], stepRef: null}))) return;
    setTyped(BLANK);
    setStartedCount(startedCount + 1);
  };

  const bind = (name: keyof typeof BLANK): FieldProps => ({
    input: SheetInput,
    label: t(`timers.form.${name}`),
    value: typed[name],
    onChangeText: (text) => setTyped((before) => ({...before, [name]: text})),
    onSubmitEditing: submit,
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
        // The emptied form is a new one, which a double tap must not submit.
        key={startedCount}
        large
        icon="play"
        label={t('timers.form.start')}
        onPress={submit}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  number: {width: 72, minWidth: '100%'},
});
