import type {ScheduleFormat} from './records';

export type ThemeChoice = 'auto' | 'light' | 'dark';
export type TextSize = 'small' | 'medium' | 'large';
export type GridDensity = 'large' | 'medium' | 'small';

/** Each is the base name of a WAV file in `assets/sounds`. */
export const TIMER_SOUNDS = ['chime', 'bell', 'marimba'] as const;
export type TimerSound = (typeof TIMER_SOUNDS)[number];

/** Settings of this device. They are not backed up. */
export interface Preferences {
  theme: ThemeChoice;
  highContrast: boolean;
  textSize: TextSize;
  gridDensity: GridDensity;
  defaultFormat: ScheduleFormat;
  timerSound: TimerSound;
  /** Whether the device's voice speaks entries that have no recording. */
  readAloud: boolean;
  /** Null selects the system's default voice. */
  voiceId: string | null;
  speechRate: number;
  steadyFeedback: boolean;
  loopVideos: boolean;
  activeLearnerId: string | null;
  hasSeenLockGuide: boolean;
}

export const defaultPreferences: Preferences = {
  theme: 'auto',
  highContrast: false,
  textSize: 'medium',
  gridDensity: 'medium',
  defaultFormat: 'review',
  timerSound: 'chime',
  readAloud: false,
  voiceId: null,
  speechRate: 0.9,
  steadyFeedback: false,
  loopVideos: false,
  activeLearnerId: null,
  hasSeenLockGuide: false,
};
