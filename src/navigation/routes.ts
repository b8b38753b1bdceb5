import type {LinkingOptions, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Occasion} from '../domain/cooking/cook';

export type TabRoutes = {
  Home: undefined;
  Meals: undefined;
  Vibe: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without params, it is dealt from Home's picks. */
  Wheel: {of: 'favorites'} | {of: 'search'; query: string} | undefined;
  Search: undefined;
  Recipe: {id: string; /** Those of a logged meal. */ servings?: number} & Occasion;
  /** The id is a cook's. */
  Cook: {id: string};
  Licences: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation takes route types.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['forkspin://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: {Home: '', Meals: 'meals', Vibe: 'vibe', Settings: 'settings'}},
      Wheel: 'wheel',
      Search: 'search',
      Recipe: {path: 'recipe/:id', parse: {servings: (text) => parseInt(text, 10) || undefined}},
      Cook: 'cook/:id',
      Licences: 'licences',
    },
  },
};

interface CanGoToTabs {
  navigate: (name: 'Tabs', params: StackRoutes['Tabs'], options: {pop: true}) => void;
}

export const goHome = (navigation: CanGoToTabs): void =>
  navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
