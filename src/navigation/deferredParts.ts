// Everything that Home does not need. It is one web chunk, since Metro would move what several
// chunks share into a file that loads before Home.
export {MessageBar} from '../components/MessageBar';
export {CookScreen} from '../screens/Cook/CookScreen';
export {OnlineRefresh} from '../screens/Home/OnlineRefresh';
export {LicencesScreen} from '../screens/Licences/LicencesScreen';
export {MealsScreen} from '../screens/Meals/MealsScreen';
export {RecipeDetailScreen} from '../screens/Recipe/RecipeDetailScreen';
export {SettingsScreen} from '../screens/Settings/SettingsScreen';
export {StartFailureScreen} from '../screens/StartFailure/StartFailureScreen';
export {TimersLayer} from '../screens/Timers/TimersLayer';
export {VibeScreen} from '../screens/Vibe/VibeScreen';
export {WheelScreen} from '../screens/Wheel/WheelScreen';
export {Rehearsal} from './Rehearsal';
