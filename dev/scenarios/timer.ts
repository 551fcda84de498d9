import {openRepositories} from '../../app/database/repositories';
import type {TimerPhase, TimerState} from '../../app/domain/timer';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

function saveTimer(
  {preferences}: Services,
  phase: TimerPhase,
  durationSec = 300,
): Promise<void> {
  const state: TimerState = {
    configuration: {
      imageId: 'slide',
      durationSec,
      soundEnabled: true,
      entryId: null,
    },
    phase,
  };
  return preferences.setItem('timer', JSON.stringify(state));
}

export const scenarios: Record<string, Scenario> = {
  timerRunning: services =>
    saveTimer(services, {
      status: 'running',
      endsAt: services.clock.now() + 200_000,
    }),
  timerPaused: services =>
    saveTimer(services, {status: 'paused', remainingMs: 76_543_000}, 86_399),
  timerFinished: services => saveTimer(services, {status: 'finished'}),

  timerPresets: async services => {
    const {timerPresets} = await openRepositories(services);
    await timerPresets.save({
      id: 'preset-tablet',
      imageId: 'tablet',
      durationSec: 900,
      soundEnabled: true,
    });
    await timerPresets.save({
      id: 'preset-teeth',
      imageId: 'brush-teeth',
      durationSec: 120,
      soundEnabled: true,
    });
  },

  /** The passcode is 1234. */
  lockPasscode: async ({preferences, secrets}) => {
    await secrets.setItem('passcode', '1234');
    await preferences.setItem('lock', JSON.stringify({isPasscodeSet: true}));
  },

  speechVoices: ({speech}) => ({
    speech: {
      ...speech,
      getVoices: async () => [
        {id: 'voice-us', name: 'Voice 1', language: 'en-US'},
        {id: 'voice-gb', name: 'Voice 2', language: 'en-GB'},
      ],
    },
  }),
};
