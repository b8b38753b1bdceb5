import {registerRootComponent} from 'expo';

import {createApp, createStore} from './App';
import {onceDatabaseCanStart} from './src/dao/headStart';

onceDatabaseCanStart(() => registerRootComponent(createApp(createStore())));
