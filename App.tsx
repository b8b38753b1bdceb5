import {preventAutoHideAsync} from 'expo-splash-screen';
import i18next from 'i18next';
import type {ComponentType, ReactElement} from 'react';
import {Provider} from 'react-redux';

import {loadIconFont} from './src/components/Icon';
import {startI18n} from './src/i18n';
import {loadOnlineThunks} from './src/navigation/lazy';
import {Root} from './src/navigation/Root';
import {WordsProvider} from './src/navigation/WordsProvider';
import {openApp} from './src/redux/features/app/startUp';
import {onlineServices} from './src/redux/features/online/services';
import {type AppStore, createAppStore} from './src/redux/store';

export const createStore = (): AppStore => createAppStore(onlineServices(loadOnlineThunks));

/** Begins to open the database at once, so that it overlaps the loading of the libraries. */
export const createApp = (store: AppStore): ComponentType => {
  void store.dispatch(openApp());
  void preventAutoHideAsync();
  void loadIconFont();

  startI18n(store.getState().settings.language);
  // For what is worded outside a view, such as a notification.
  store.subscribe(() => {
    const {language} = store.getState().settings;
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });

  const App = (): ReactElement => (
    <Provider store={store}>
      <WordsProvider>
        <Root />
      </WordsProvider>
    </Provider>
  );
  return App;
};
