import {useState} from 'react';

import {MAX_VOICE_CLIP_MS, trimSilence} from '../../domain/speech/voiceMatch';
import {useAddAudioClip} from '../useAddAudioClip';
import {useRecorder} from '../useRecorder';

/** Records a phrase, and stores it without the silence around it. A silent take is dropped. */
export function useClipRecorder(onStored: (audioId: string) => void) {
  const {mutate: addClip, isPending: isStoring} = useAddAudioClip();
  const [isSilent, setIsSilent] = useState(false);
  const recorder = useRecorder({
    maxDurationMs: MAX_VOICE_CLIP_MS,
    onRecorded: recording => {
      const speech = trimSilence(recording);
      setIsSilent(speech === null);
      if (speech) {
        addClip(speech, {onSuccess: clip => onStored(clip.id)});
      }
    },
  });

  return {
    ...recorder,
    isStoring,
    notice:
      isSilent && recorder.notice !== 'microphoneFailed'
        ? 'silent'
        : recorder.notice,
    startRecording: () => {
      setIsSilent(false);
      recorder.startRecording();
    },
  } as const;
}
