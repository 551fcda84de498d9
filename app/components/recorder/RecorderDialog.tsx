import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useDialogs} from '../../context/DialogContext';
import type {Entry} from '../../domain/records';
import {useAddAudioClip} from '../../hooks/useAddAudioClip';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useNarration} from '../../hooks/useNarration';
import type {PcmBuffer} from '../../services/audio/Microphone';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../Dialog';
import {PermissionGate} from '../PermissionGate';
import {Thumbnail} from '../Picture';
import {Row} from '../Row';
import {RecordControl} from './RecordControl';

interface RecorderDialogProps {
  entry: Entry;
  /** Receives the new clip's id, or null when the recording is removed. */
  onSave: (audioId: string | null) => void;
  onClose: () => void;
}

export function RecorderDialog({entry, onSave, onClose}: RecorderDialogProps) {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  const {playNarration, stopNarration} = useNarration();
  const addClip = useAddAudioClip();
  const [recording, setRecording] = useState<PcmBuffer | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const closeDialog = useGuardedClose(hasStarted, onClose);
  const hasRecording = recording !== null || entry.audioId !== null;

  /** A new recording stays in memory until it is stored, so a failed save can be repeated. */
  const resolveClipId = (onClipId: (audioId: string | null) => void) => {
    if (recording === null) {
      onClipId(entry.audioId);
    } else if (addClip.data && addClip.variables === recording) {
      onClipId(addClip.data.id);
    } else {
      addClip.mutate(recording, {onSuccess: clip => onClipId(clip.id)});
    }
  };

  const playClip = (audioId: string | null) => {
    playNarration({text: '', audioId}, {onEnd: () => setIsPlaying(false)});
    setIsPlaying(true);
  };

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: t('recorder.removeTitle'),
      message: t('recorder.removeMessage'),
      confirmLabel: t('editor.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onSave(null);
    }
  };

  const actions = hasRecording && (
    <ButtonRow>
      <Button
        variant="outline"
        icon={isPlaying ? faStop : faPlay}
        label={t(isPlaying ? 'recorder.stopPlaying' : 'recorder.play')}
        disabled={addClip.isPending}
        onPress={() => (isPlaying ? stopNarration() : resolveClipId(playClip))}
      />
      {recording ? (
        <Button
          label={t('common.save')}
          isBusy={addClip.isPending}
          onPress={() => resolveClipId(onSave)}
        />
      ) : (
        <Button
          variant="dangerOutline"
          label={t('editor.remove')}
          onPress={confirmRemoval}
        />
      )}
    </ButtonRow>
  );

  return (
    <Dialog title={t('recorder.title')} onClose={closeDialog} ignoresScrimPress>
      <Row style={styles.subject}>
        <Thumbnail imageId={entry.imageId} />
        {entry.text !== '' && (
          <AppText weight="semibold" style={styles.text}>
            {entry.text}
          </AppText>
        )}
      </Row>
      <PermissionGate name="microphone" deniedFooter={actions}>
        <RecordControl
          hasRecording={hasRecording}
          onStart={() => {
            stopNarration();
            setHasStarted(true);
          }}
          onRecorded={setRecording}>
          {actions}
        </RecordControl>
      </PermissionGate>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  subject: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
