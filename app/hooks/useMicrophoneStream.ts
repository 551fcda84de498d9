import {useEffect, useEffectEvent} from 'react';

import type {
  Microphone,
  MicrophoneListener,
} from '../services/audio/Microphone';
import {useIsScreenActive} from './useIsScreenActive';

interface MicrophoneStreamOptions extends MicrophoneListener {
  isEnabled: boolean;
}

/**
 * Streams from `microphone` while `isEnabled` is true, the screen is focused
 * and the app is in the foreground. Use it inside a `PermissionGate`.
 */
export function useMicrophoneStream(
  microphone: Microphone,
  {isEnabled, onBuffer, onError}: MicrophoneStreamOptions,
): void {
  const isStreaming = useIsScreenActive() && isEnabled;
  const handleBuffer = useEffectEvent(onBuffer);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (isStreaming) {
      const stream = microphone.startStream({
        onBuffer: buffer => handleBuffer(buffer),
        onError: error => handleError(error),
      });
      return () => stream.stop();
    }
  }, [microphone, isStreaming]);
}
