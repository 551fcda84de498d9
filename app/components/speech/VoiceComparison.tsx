import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, type ScrollViewInstance} from 'react-native';

import {MAX_TITLE_LENGTH} from '../../constants/limits';
import type {VoiceMatchPair} from '../../domain/records';
import {compareEnvelopes} from '../../domain/speech/voiceMatch';
import {useClipPlayback} from '../../hooks/speech/useClipPlayback';
import {useVoiceClip, type Speaker} from '../../hooks/speech/useVoiceClip';
import {
  useVoicePairForm,
  type VoicePairFormControl,
} from '../../hooks/speech/useVoicePairForm';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {Card} from '../Card';
import {FormTextField} from '../FormTextField';
import {HeaderButton} from '../Header';
import {columnStyles, Screen} from '../Screen';
import {SwitchRow} from '../SwitchRow';
import {ClipCard} from './ClipCard';

/** A speaker's form field, with the recording that it names. */
function useClipField(control: VoicePairFormControl, speaker: Speaker) {
  const {field, fieldState} = useController({
    control,
    name: `${speaker}AudioId`,
  });
  return {
    speaker,
    clipQuery: useVoiceClip(field.value),
    validationError: fieldState.error?.message,
    onStored: field.onChange,
  };
}

/** Voice match, for a new pair or for `savedPair`, whose later changes are ignored. */
export function VoiceComparison({savedPair}: {savedPair?: VoiceMatchPair}) {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = useVoicePairForm(savedPair);
  const {playingSpeaker, playClips, stopPlayback} = useClipPlayback();
  const [busySpeaker, setBusySpeaker] = useState<Speaker | null>(null);
  const [isHighlighting, setIsHighlighting] = useState(false);
  const [hasPitchLines, setHasPitchLines] = useState(false);
  const scrollRef = useRef<ScrollViewInstance>(null);

  const clipFields = [
    useClipField(control, 'teacher'),
    useClipField(control, 'student'),
  ];
  const clips = clipFields.flatMap(({speaker, clipQuery}) =>
    clipQuery.data ? [{speaker, ...clipQuery.data}] : [],
  );
  const hasBothClips = clips.length === 2;
  const differences =
    hasBothClips && isHighlighting
      ? compareEnvelopes(clips[0].features.envelope, clips[1].features.envelope)
      : null;

  return (
    <Screen
      title={t('speech.voiceMatch.title')}
      layout="bare"
      trailing={
        <HeaderButton
          label={t('common.save')}
          disabled={isSaving || busySpeaker !== null}
          onPress={() => submitForm(() => scrollRef.current?.scrollTo({y: 0}))}
        />
      }>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={columnStyles.scrollContent}>
        <FormTextField
          control={control}
          name="phrase"
          label={t('speech.voiceMatch.phrase')}
          isLabelHidden
          placeholder={t('speech.voiceMatch.phraseExample')}
          characterLimit={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        {clipFields.map(({speaker, ...fieldProps}) => (
          <ClipCard
            key={speaker}
            {...fieldProps}
            speaker={speaker}
            differences={differences ?? []}
            hasPitchLine={hasPitchLines}
            isPlaying={playingSpeaker === speaker}
            disabled={busySpeaker !== null && busySpeaker !== speaker}
            onPlay={({uri}) => playClips([{speaker, uri}])}
            onStopPlayback={stopPlayback}
            onBusyChange={isBusy => setBusySpeaker(isBusy ? speaker : null)}
          />
        ))}
        <Card style={styles.options}>
          <SwitchRow
            label={t('speech.voiceMatch.highlight')}
            description={
              differences
                ? t(
                    differences.length > 0
                      ? 'speech.voiceMatch.someDifferences'
                      : 'speech.voiceMatch.noDifferences',
                  )
                : undefined
            }
            value={isHighlighting}
            disabled={!hasBothClips}
            onChange={setIsHighlighting}
          />
          <SwitchRow
            label={t('speech.voiceMatch.pitchLines')}
            value={hasPitchLines}
            disabled={clips.length === 0}
            onChange={setHasPitchLines}
          />
        </Card>
        <Button
          variant="outline"
          icon={playingSpeaker ? faStop : faPlay}
          label={t(
            playingSpeaker ? 'recorder.stop' : 'speech.voiceMatch.playBoth',
          )}
          disabled={!playingSpeaker && (!hasBothClips || busySpeaker !== null)}
          onPress={() => (playingSpeaker ? stopPlayback() : playClips(clips))}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {gap: 0, paddingVertical: spacing.sm},
});
