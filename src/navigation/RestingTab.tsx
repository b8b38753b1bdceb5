import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {useAppStore} from '../redux/hooks';
import {pausableStore} from '../redux/pausableStore';
import type {StackProps} from './routes';
import {WordsProvider} from './WordsProvider';

/** A tab out of view renders no change of the store. It catches up before it is painted again. */
export const RestingTab = ({children}: {children: ReactNode}): ReactElement => {
  const realStore = useAppStore();
  const [{store, pause, catchUp}] = useState(() => pausableStore(realStore));
  const inView = useIsFocused();
  const navigation = useNavigation();
  const {key} = useRoute();

  useLayoutEffect(() => (inView ? undefined : pause()), [inView, pause]);

  // A swipe back uncovers the tab long before it has the focus.
  useEffect(
    () =>
      navigation
        .getParent<StackProps<'Tabs'>['navigation']>()
        .addListener('transitionStart', () => {
          const tabs = navigation.getState();
          if (tabs?.routes[tabs.index]?.key === key) catchUp();
        }),
    [catchUp, key, navigation],
  );

  return (
    <Provider store={store}>
      <WordsProvider>{children}</WordsProvider>
    </Provider>
  );
};
