import {MessageBar} from '../components/MessageBar';
import type {OnlineThunks} from '../redux/features/online/services';
import {refreshRecipes, resummarizeCache} from '../redux/features/online/thunks';
import {CookScreen} from '../screens/Cook/CookScreen';
import {HouseholdSheet} from '../screens/Household/HouseholdSheet';
import {LicencesScreen} from '../screens/Licences/LicencesScreen';
import {MealsScreen} from '../screens/Meals/MealsScreen';
import {RecipeDetailScreen} from '../screens/Recipe/RecipeDetailScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TimersSheet} from '../screens/Timers/TimersSheet';
import {VibeScreen} from '../screens/Vibe/VibeScreen';
import {WheelScreen} from '../screens/Wheel/WheelScreen';

// All that Home does not need. Metro runs each module only when its function here is first called.

export const VIEWS = {
  Cook: () => CookScreen,
  HouseholdSheet: () => HouseholdSheet,
  Licences: () => LicencesScreen,
  Meals: () => MealsScreen,
  MessageBar: () => MessageBar,
  Recipe: () => RecipeDetailScreen,
  Search: () => SearchScreen,
  Settings: () => SettingsScreen,
  TimersSheet: () => TimersSheet,
  Vibe: () => VibeScreen,
  Wheel: () => WheelScreen,
};

export type Views = typeof VIEWS;

export const onlineThunks = (): OnlineThunks => ({refreshRecipes, resummarizeCache});
