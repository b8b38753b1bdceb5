import {registerRootComponent} from 'expo';

import {createApp, createStore} from './App';

registerRootComponent(createApp(createStore()));
