import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {AcademyLessonScreen} from '../screens/Academy/AcademyLessonScreen';
import {AcademyQuizScreen} from '../screens/Academy/AcademyQuizScreen';
import {AcademyScreen} from '../screens/Academy/AcademyScreen';
import {HintLessonScreen} from '../screens/Academy/HintLessonScreen';
import {AccountScreen} from '../screens/Account/AccountScreen';
import {EarlierBackupScreen} from '../screens/Account/EarlierBackupScreen';
import {RestoreScreen} from '../screens/Account/RestoreScreen';
import {SignInScreen} from '../screens/Account/SignInScreen';
import {CreditsScreen} from '../screens/Credits/CreditsScreen';
import {ExportScreen} from '../screens/Export/ExportScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {FirstThenEditorScreen} from '../screens/Items/FirstThenEditorScreen';
import {ItemEditorScreen} from '../screens/Items/ItemEditorScreen';
import {ItemListScreen} from '../screens/Items/ItemListScreen';
import {LearnersScreen} from '../screens/Learners/LearnersScreen';
import {ImageDetailScreen} from '../screens/Library/ImageDetailScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {TagsScreen} from '../screens/Library/TagsScreen';
import {ChoicePlayerScreen} from '../screens/Players/ChoicePlayerScreen';
import {SchedulePlayerScreen} from '../screens/Players/SchedulePlayerScreen';
import {StoryPlayerScreen} from '../screens/Players/StoryPlayerScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {PitchChartScreen} from '../screens/Speech/PitchChartScreen';
import {SpeechHubScreen} from '../screens/Speech/SpeechHubScreen';
import {TempoMatchScreen} from '../screens/Speech/TempoMatchScreen';
import {VoiceMatchScreen} from '../screens/Speech/VoiceMatchScreen';
import {VoicePairsScreen} from '../screens/Speech/VoicePairsScreen';
import {VolumeChartScreen} from '../screens/Speech/VolumeChartScreen';
import {TimerPlayerScreen} from '../screens/Timer/TimerPlayerScreen';
import {TimerSetupScreen} from '../screens/Timer/TimerSetupScreen';
import {VideoPlayerScreen} from '../screens/Videos/VideoPlayerScreen';
import {VideosScreen} from '../screens/Videos/VideosScreen';
import {ScreenLayout} from './ScreenLayout';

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
    Academy: AcademyScreen,
    AcademyLesson: AcademyLessonScreen,
    AcademyQuiz: AcademyQuizScreen,
    HintLesson: HintLessonScreen,
    SignIn: SignInScreen,
    Account: AccountScreen,
    Restore: RestoreScreen,
    EarlierBackup: EarlierBackupScreen,
    Export: ExportScreen,
    Library: LibraryScreen,
    ImageDetail: ImageDetailScreen,
    Tags: TagsScreen,
    Videos: VideosScreen,
    VideoPlayer: VideoPlayerScreen,
    Credits: CreditsScreen,
    SpeechHub: SpeechHubScreen,
    VolumeChart: VolumeChartScreen,
    VoiceMatch: VoiceMatchScreen,
    VoicePairs: VoicePairsScreen,
    PitchChart: PitchChartScreen,
    TempoMatch: TempoMatchScreen,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
