import {getLocales} from 'expo-localization';

import {defaultSettings, type Settings} from '../domain/settings/settings';

export const deviceSettings = (): Settings => defaultSettings(getLocales());
