import {registerRootComponent} from 'expo';

import {createApp, createStore} from './App';
import {preopenDatabase} from './src/dao/database';

// SQLite's worker starts only once this script has ended, so the app waits one turn for it.
preopenDatabase();
setTimeout(() => registerRootComponent(createApp(createStore())));
