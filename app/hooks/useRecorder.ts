import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import {joinSamples, measureLevelDb} from '../domain/audio/level';
import type {PcmBuffer} from '../services/audio/Microphone';
import {useMicrophoneStream} from './useMicrophoneStream';

/** A recording that stays below this level holds no voice. */
const SILENCE_THRESHOLD_DB = -70;

export type RecordingNotice = 'limitReached' | 'microphoneFailed' | 'silent';

interface RecorderOptions {
  maxDurationMs: number;
  /** Receives the recording when it ends for any reason, unless it is silent. */
  onRecorded: (recording: PcmBuffer) => void;
}

const measureDurationMs = ({samples, sampleRate}: PcmBuffer) =>
  (samples.length / sampleRate) * 1000;

/** Records from the microphone until stopped, backgrounded or `maxDurationMs` long. */
export function useRecorder({maxDurationMs, onRecorded}: RecorderOptions) {
  const {microphone, appState} = useServices();
  const [isRecording, setIsRecording] = useState(false);
  const [notice, setNotice] = useState<RecordingNotice | null>(null);
  const [progress, setProgress] = useState({
    elapsedMs: 0,
    levelsDb: [] as number[],
  });
  // Null once the recording has ended, so that a late buffer is ignored.
  const capture = useRef<{
    buffers: PcmBuffer[];
    elapsedMs: number;
    levelsDb: number[];
  } | null>(null);

  const startRecording = () => {
    capture.current = {buffers: [], elapsedMs: 0, levelsDb: []};
    setProgress({elapsedMs: 0, levelsDb: []});
    setNotice(null);
    setIsRecording(true);
  };

  const finishRecording = (cause: RecordingNotice | null) => {
    if (capture.current === null) {
      return;
    }
    const {buffers, levelsDb} = capture.current;
    const hasSound = levelsDb.some(levelDb => levelDb > SILENCE_THRESHOLD_DB);
    capture.current = null;
    setIsRecording(false);
    setNotice(hasSound || cause === 'microphoneFailed' ? cause : 'silent');

    if (hasSound) {
      const {sampleRate} = buffers[0];
      const samples = joinSamples(buffers.map(buffer => buffer.samples));
      onRecorded({
        samples: samples.subarray(0, (maxDurationMs / 1000) * sampleRate),
        sampleRate,
      });
    }
  };

  useMicrophoneStream(microphone, {
    isEnabled: isRecording,
    onError: () => finishRecording('microphoneFailed'),
    onBuffer: buffer => {
      const current = capture.current;
      if (current === null) {
        return;
      }
      current.buffers.push(buffer);
      current.levelsDb.push(measureLevelDb(buffer.samples));
      current.elapsedMs += measureDurationMs(buffer);
      setProgress({
        elapsedMs: Math.min(current.elapsedMs, maxDurationMs),
        levelsDb: [...current.levelsDb],
      });
      if (current.elapsedMs >= maxDurationMs) {
        finishRecording('limitReached');
      }
    },
  });

  const handleAppStateChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) {
      finishRecording(null);
    }
  });
  useEffect(
    () =>
      appState.subscribe(isForeground => handleAppStateChange(isForeground)),
    [appState],
  );

  return {
    isRecording,
    notice,
    ...progress,
    startRecording,
    stopRecording: () => finishRecording(null),
  };
}
