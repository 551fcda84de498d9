import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {HomeScreen} from '../screens/Home/HomeScreen';
import {FirstThenEditorScreen} from '../screens/Items/FirstThenEditorScreen';
import {ItemEditorScreen} from '../screens/Items/ItemEditorScreen';
import {ItemListScreen} from '../screens/Items/ItemListScreen';
import {LearnersScreen} from '../screens/Learners/LearnersScreen';
import {ChoicePlayerScreen} from '../screens/Players/ChoicePlayerScreen';
import {SchedulePlayerScreen} from '../screens/Players/SchedulePlayerScreen';
import {StoryPlayerScreen} from '../screens/Players/StoryPlayerScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TimerPlayerScreen} from '../screens/Timer/TimerPlayerScreen';
import {TimerSetupScreen} from '../screens/Timer/TimerSetupScreen';
import {academyScreens} from './academyScreens';
import {backupScreens} from './backupScreens';
import {exportScreens} from './exportScreens';
import {libraryScreens} from './libraryScreens';
import {ScreenLayout} from './ScreenLayout';
import {speechScreens} from './speechScreens';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  // iOS 26 would otherwise go back on any swipe to the right, which turns a player's page.
  screenOptions: {headerShown: false, fullScreenGestureEnabled: false},
  screenLayout: ({children}) => <ScreenLayout>{children}</ScreenLayout>,
  screens: {
    Home: HomeScreen,
    Search: SearchScreen,
    Settings: SettingsScreen,
    Learners: LearnersScreen,
    ItemList: ItemListScreen,
    ItemEditor: ItemEditorScreen,
    FirstThenEditor: FirstThenEditorScreen,
    SchedulePlayer: SchedulePlayerScreen,
    ChoicePlayer: ChoicePlayerScreen,
    StoryPlayer: StoryPlayerScreen,
    Timer: TimerSetupScreen,
    TimerPlayer: TimerPlayerScreen,
    ...academyScreens,
    ...backupScreens,
    ...exportScreens,
    ...libraryScreens,
    ...speechScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
