import {PitchChartScreen} from '../screens/Speech/PitchChartScreen';
import {SpeechHubScreen} from '../screens/Speech/SpeechHubScreen';
import {TempoMatchScreen} from '../screens/Speech/TempoMatchScreen';
import {VoiceMatchScreen} from '../screens/Speech/VoiceMatchScreen';
import {VoicePairsScreen} from '../screens/Speech/VoicePairsScreen';
import {VolumeChartScreen} from '../screens/Speech/VolumeChartScreen';

export const speechScreens = {
  SpeechHub: SpeechHubScreen,
  VolumeChart: VolumeChartScreen,
  VoiceMatch: VoiceMatchScreen,
  VoicePairs: VoicePairsScreen,
  PitchChart: PitchChartScreen,
  TempoMatch: TempoMatchScreen,
};
