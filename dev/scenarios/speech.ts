import {openRepositories} from '../../app/database/repositories';
import {encodeWav} from '../../app/domain/audio/wav';
import type {Microphone} from '../../app/services/audio/Microphone';
import {
  createPhrase,
  SAMPLE_RATE,
  type Syllable,
} from '../../test/support/signals';
import type {Scenario} from './prepareScenario';

const TEACHER_SYLLABLES: Syllable[] = [
  {f0Hz: 200, endHz: 215, levelDb: -25},
  {f0Hz: 215, endHz: 190, levelDb: -23},
  {f0Hz: 190, endHz: 250, levelDb: -18},
  {f0Hz: 230, endHz: 310, levelDb: -24},
];

const STUDENT_SYLLABLES: Syllable[] = [
  {f0Hz: 300, endHz: 310, levelDb: -26, durationS: 0.48},
  {f0Hz: 310, endHz: 290, levelDb: -23, durationS: 0.48},
  {f0Hz: 290, endHz: 300, levelDb: -30, durationS: 0.48},
  {f0Hz: 300, endHz: 250, levelDb: -25, durationS: 0.48},
];

const failingMicrophone: Microphone = {
  startStream: ({onError}) => {
    const timeout = setTimeout(() =>
      onError(new Error('The scenario failed the stream')),
    );
    return {stop: () => clearTimeout(timeout)};
  },
};

export const scenarios: Record<string, Scenario> = {
  speechPairs: async services => {
    const {audioClips, voicePairs} = await openRepositories(services);
    const addClip = async (syllables: Syllable[]) => {
      const samples = createPhrase(syllables);
      const temporaryPath = `tmp/${services.ids.createId()}.wav`;
      await services.files.writeBytes(
        temporaryPath,
        encodeWav(samples, SAMPLE_RATE),
      );
      const durationMs = Math.round((1000 * samples.length) / SAMPLE_RATE);
      return (await audioClips.add({temporaryPath, durationMs})).id;
    };
    const teacherAudioId = await addClip(TEACHER_SYLLABLES);
    const studentAudioId = await addClip(STUDENT_SYLLABLES);

    for (const pair of [
      {
        phrase: 'Excuse me, could you please help me find my blue school bag?',
        studentAudioId,
      },
      {phrase: 'Good morning!', studentAudioId: null},
      {phrase: 'Can I have a turn?', studentAudioId},
    ]) {
      await voicePairs.save({
        ...pair,
        id: services.ids.createId(),
        learnerId: null,
        teacherAudioId,
      });
    }
  },

  speechMicrophoneFails: () => ({
    microphone: failingMicrophone,
    spectrogramMicrophone: failingMicrophone,
  }),
};
