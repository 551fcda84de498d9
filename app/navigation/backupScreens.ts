import {AccountScreen} from '../screens/Account/AccountScreen';
import {EarlierBackupScreen} from '../screens/Account/EarlierBackupScreen';
import {RestoreScreen} from '../screens/Account/RestoreScreen';
import {SignInScreen} from '../screens/Account/SignInScreen';

export const backupScreens = {
  SignIn: SignInScreen,
  Account: AccountScreen,
  Restore: RestoreScreen,
  EarlierBackup: EarlierBackupScreen,
};
