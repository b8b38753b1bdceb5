import {type ReactElement, useState} from 'react';

import {useWords} from '../i18n/useWords';
import {ActionButton} from './ActionButton';
import {ConfirmDialog} from './Dialog';

type Question = 'first' | 'second';

/** Asks twice before it calls `onClear`. */
export const ClearDataButton = ({onClear}: {onClear: () => void}): ReactElement => {
  const {t} = useWords();
  const [question, setQuestion] = useState<Question | null>(null);

  const confirm = (): void => {
    setQuestion(question === 'first' ? 'second' : null);
    if (question === 'second') onClear();
  };

  return (
    <>
      <ActionButton
        look="danger"
        icon="delete-outline"
        label={t('clearData.button')}
        onPress={() => setQuestion('first')}
      />
      {question && (
        <ConfirmDialog
          key={question}
          title={t(`clearData.${question}.title`)}
          explanation={t(`clearData.${question}.explanation`)}
          confirmLabel={t(`clearData.${question}.confirm`)}
          confirmFirst={question === 'second'}
          onConfirm={confirm}
          onDismiss={() => setQuestion(null)}
        />
      )}
    </>
  );
};
