import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {WordsContext} from '../i18n/useWords';
import {useAppSelector} from '../redux/hooks';

/** It follows the store, so that the words and the recipes change language in one render. */
export const WordsProvider = ({children}: {children: ReactNode}): ReactElement => {
  const language = useAppSelector((state) => state.settings.language);
  const {t} = useTranslation(undefined, {lng: language});
  return <WordsContext value={{t, language}}>{children}</WordsContext>;
};
