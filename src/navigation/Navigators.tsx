import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTheme} from 'react-native-paper';
import {enableScreens} from 'react-native-screens';

import {CoveredBy} from '../components/CoveredBy';
import {useAppSelector} from '../redux/hooks';
import {selectIsOpen} from '../redux/services';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {lazyView} from './lazy';
import {Overlays} from './Overlays';
import {RestingTab} from './RestingTab';
import {linking, type StackRoutes, type TabRoutes} from './routes';
import {guardScreen} from './ScreenStates';
import {TabBar} from './TabBar';

// On by default only on phones. It takes the tabs that are not in view off a web page.
enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const meals = lazyView('Meals');
const vibe = lazyView('Vibe');
const settings = lazyView('Settings');
const wheel = lazyView('Wheel');
const search = lazyView('Search');
const recipe = lazyView('Recipe');
const cook = lazyView('Cook');
const licences = lazyView('Licences');

// Each screen draws its own app bar.
const NO_HEADER = {headerShown: false};
// A sideways drag belongs to the wheel and the pager, so only the screen's edge leads back.
const EDGE_BACK_ONLY = {fullScreenGestureEnabled: false};
const PAGE_TITLE = {formatter: () => 'Forkspin'};

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const tabLayout: typeof guardScreen = (props) => <RestingTab>{guardScreen(props)}</RestingTab>;
const recipeIdOf = ({params}: {params: {id: string}}): string => params.id;

const Tabs = (): ReactElement => (
  <Tab.Navigator screenOptions={NO_HEADER} screenLayout={tabLayout} tabBar={tabBar}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Meals" getComponent={meals} />
    <Tab.Screen name="Vibe" getComponent={vibe} />
    <Tab.Screen name="Settings" getComponent={settings} />
  </Tab.Navigator>
);

export const Navigators = (): ReactElement => {
  const {dark, colors} = useTheme();
  const opened = useAppSelector(selectIsOpen);
  const theme = {
    ...DefaultTheme,
    dark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      {/* Not sooner, or Home would be rendered again with the user's settings. */}
      {opened && (
        <>
          <CoveredBy layer="sheet">
            <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardScreen}>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Wheel" getComponent={wheel} options={EDGE_BACK_ONLY} />
              <Stack.Screen name="Search" getComponent={search} />
              <Stack.Screen name="Recipe" getComponent={recipe} getId={recipeIdOf} />
              <Stack.Screen name="Cook" getComponent={cook} options={EDGE_BACK_ONLY} />
              <Stack.Screen name="Licences" getComponent={licences} />
            </Stack.Navigator>
          </CoveredBy>
          <Overlays />
        </>
      )}
    </NavigationContainer>
  );
};
