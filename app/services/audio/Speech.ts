import type {PlaybackListener} from './AudioPlayer';

export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-US`. */
  language: string;
}

export interface SpeakOptions extends PlaybackListener {
  /** Null selects the device's default voice. */
  voiceId: string | null;
  /** A multiple of the normal speaking rate. */
  rate: number;
}

/** Text to speech. */
export interface Speech {
  /** Empty when the device has no voice installed. */
  getVoices(): Promise<Voice[]>;
  /** Stops the current utterance and speaks `text`. */
  speak(text: string, options: SpeakOptions): void;
  stop(): void;
}
