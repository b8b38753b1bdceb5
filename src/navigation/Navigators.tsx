import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, type ReactElement, useMemo} from 'react';
import {useTheme} from 'react-native-paper';

import {enableScreens} from 'react-native-screens';

import {HomeScreen} from '../screens/Home/HomeScreen';
import {deferred} from './deferred';
import {linking, type StackRoutes, type TabRoutes} from './routes';
import {guardScreen, LoadingScreen} from './ScreenStates';
import {TabBar} from './TabBar';

// On by default only on phones. It takes the tabs that are not in view off a web page.
enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const loading = <LoadingScreen />;
const MealsScreen = deferred((parts) => parts.MealsScreen, loading);
const VibeScreen = deferred((parts) => parts.VibeScreen, loading);
const SettingsScreen = deferred((parts) => parts.SettingsScreen, loading);
const WheelScreen = deferred((parts) => parts.WheelScreen, loading);
const RecipeDetailScreen = deferred((parts) => parts.RecipeDetailScreen, loading);
const CookScreen = deferred((parts) => parts.CookScreen, loading);
const LicencesScreen = deferred((parts) => parts.LicencesScreen, loading);
const OnlineRefresh = deferred((parts) => parts.OnlineRefresh);
const TimersLayer = deferred((parts) => parts.TimersLayer);

const Home = (): ReactElement => (
  <>
    <HomeScreen />
    <OnlineRefresh />
  </>
);

// Each screen draws its own app bar.
const NO_HEADER = {headerShown: false};
// A sideways drag belongs to the wheel and the pager, so only the screen's edge leads back.
const EDGE_BACK_ONLY = {fullScreenGestureEnabled: false};
const PAGE_TITLE = {formatter: () => 'Forkspin'};

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const recipeIdOf = ({params}: {params: {id: string}}): string => params.id;

const Tabs = (): ReactElement => (
  <Tab.Navigator screenOptions={NO_HEADER} screenLayout={guardScreen} tabBar={tabBar}>
    <Tab.Screen name="Home" component={Home} />
    <Tab.Screen name="Meals" component={MealsScreen} />
    <Tab.Screen name="Vibe" component={VibeScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export const Navigators = memo(function Navigators(): ReactElement {
  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Wheel" component={WheelScreen} options={EDGE_BACK_ONLY} />
        <Stack.Screen name="Recipe" component={RecipeDetailScreen} getId={recipeIdOf} />
        <Stack.Screen
          name="Cook"
          component={CookScreen}
          getId={recipeIdOf}
          options={EDGE_BACK_ONLY}
        />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      <TimersLayer />
    </NavigationContainer>
  );
});
