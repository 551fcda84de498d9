import bell from '../../assets/sounds/bell.wav';
import chime from '../../assets/sounds/chime.wav';
import marimba from '../../assets/sounds/marimba.wav';
import type {TimerSound} from '../domain/preferences';

export const timerSoundSources: Record<TimerSound, number> = {
  chime,
  bell,
  marimba,
};
