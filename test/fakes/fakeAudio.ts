import type {
  AudioPlayer,
  PlaybackListener,
} from '../../app/services/audio/AudioPlayer';
import type {
  Microphone,
  MicrophoneListener,
  MicrophoneStream,
} from '../../app/services/audio/Microphone';
import {PlaybackTracker} from '../../app/services/audio/PlaybackTracker';
import type {
  SpeakOptions,
  Speech,
  Voice,
} from '../../app/services/audio/Speech';
import type {MediaSource} from '../../app/services/media/MediaSource';

/** Plays until the test calls `finishPlayback` or `failPlayback`. */
class FakePlayback {
  protected readonly tracker = new PlaybackTracker();

  get isPlaying(): boolean {
    return this.tracker.isActive;
  }

  stop(): void {
    this.tracker.endPlayback('stopped');
  }

  finishPlayback(): void {
    this.tracker.endPlayback('finished');
  }

  failPlayback(): void {
    this.tracker.endPlayback('failed');
  }
}

export class FakeAudioPlayer extends FakePlayback implements AudioPlayer {
  readonly playedSources: MediaSource[] = [];
  positionMs = 0;
  clickCount = 0;

  play(source: MediaSource, listener?: PlaybackListener): void {
    this.tracker.startPlayback(listener);
    this.playedSources.push(source);
    this.positionMs = 0;
  }

  getPositionMs(): number {
    return this.isPlaying ? this.positionMs : 0;
  }

  playClick(): void {
    this.clickCount += 1;
  }
}

export class FakeSpeech extends FakePlayback implements Speech {
  voices: Voice[] = [
    {id: 'voice-ava', name: 'Ava', language: 'en-US'},
    {id: 'voice-daniel', name: 'Daniel', language: 'en-GB'},
  ];
  readonly utterances: {text: string; voiceId: string | null; rate: number}[] =
    [];

  async getVoices(): Promise<Voice[]> {
    return this.voices;
  }

  speak(text: string, options: SpeakOptions): void {
    this.tracker.startPlayback(options);
    this.utterances.push({text, voiceId: options.voiceId, rate: options.rate});
  }
}

export class FakeMicrophone implements Microphone {
  private readonly listeners = new Set<MicrophoneListener>();

  constructor(readonly sampleRate: number) {}

  get isStreaming(): boolean {
    return this.listeners.size > 0;
  }

  startStream(listener: MicrophoneListener): MicrophoneStream {
    this.listeners.add(listener);
    return {stop: () => this.listeners.delete(listener)};
  }

  emitSamples(samples: Float32Array, sampleRate = this.sampleRate): void {
    [...this.listeners].forEach(listener =>
      listener.onBuffer({samples, sampleRate}),
    );
  }

  /** Emits a sine wave whose RMS level is `levelDb` dBFS, in 50 ms buffers. */
  emitTone({durationMs = 500, frequencyHz = 220, levelDb = -20} = {}): void {
    const amplitude = Math.SQRT2 * 10 ** (levelDb / 20);
    const radiansPerSample = (2 * Math.PI * frequencyHz) / this.sampleRate;
    const samples = Float32Array.from(
      {length: Math.round((durationMs * this.sampleRate) / 1000)},
      (_, index) => amplitude * Math.sin(index * radiansPerSample),
    );
    const bufferLength = this.sampleRate / 20;
    for (let offset = 0; offset < samples.length; offset += bufferLength) {
      this.emitSamples(samples.slice(offset, offset + bufferLength));
    }
  }

  emitError(error = new Error('The microphone stream failed')): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach(listener => listener.onError(error));
  }
}
