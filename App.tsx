import {preventAutoHideAsync} from 'expo-splash-screen';
import i18next from 'i18next';
import type {ComponentType, ReactElement} from 'react';
import {Provider} from 'react-redux';

import {loadIconFont} from './src/components/Icon';
import {startI18n} from './src/i18n';
import {loadOnlineThunks} from './src/navigation/lazy';
import {Root} from './src/navigation/Root';
import {openApp} from './src/redux/features/app/startUp';
import {onlineServices} from './src/redux/features/online/services';
import {type AppStore, createAppStore} from './src/redux/store';

export const createStore = (): AppStore => createAppStore(onlineServices(loadOnlineThunks));

/** Begins to open the database at once, so that it overlaps the first render. */
export const createApp = (store: AppStore): ComponentType => {
  void store.dispatch(openApp());
  void preventAutoHideAsync();
  void loadIconFont();

  startI18n(store.getState().settings.language);
  // Outside React, so that the words and the recipes change language in one render.
  store.subscribe(() => {
    const {language} = store.getState().settings;
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });

  const App = (): ReactElement => (
    <Provider store={store}>
      <Root />
    </Provider>
  );
  return App;
};
