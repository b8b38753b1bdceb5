import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useLayoutEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {useAppStore} from '../redux/hooks';
import {pausableStore} from '../redux/pausableStore';
import {WordsProvider} from './WordsProvider';

/** A tab out of view renders no change of the store. It catches up before it is painted again. */
export const RestingTab = ({children}: {children: ReactNode}): ReactElement => {
  const realStore = useAppStore();
  const [{store, pause}] = useState(() => pausableStore(realStore));
  const inView = useIsFocused();

  useLayoutEffect(() => (inView ? undefined : pause()), [inView, pause]);

  return (
    <Provider store={store}>
      <WordsProvider>{children}</WordsProvider>
    </Provider>
  );
};
