import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {HomeScreen} from '../screens/Home/HomeScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {academyScreens} from './academyScreens';
import {backupScreens} from './backupScreens';
import {exportScreens} from './exportScreens';
import {libraryScreens} from './libraryScreens';
import {ScreenLayout} from './ScreenLayout';
import {speechScreens} from './speechScreens';
import {timerScreens} from './timerScreens';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: {headerShown: false},
  screenLayout: ({children}) => <ScreenLayout>{children}</ScreenLayout>,
  screens: {
    Home: HomeScreen,
    Settings: SettingsScreen,
    ...academyScreens,
    ...backupScreens,
    ...exportScreens,
    ...libraryScreens,
    ...speechScreens,
    ...timerScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
