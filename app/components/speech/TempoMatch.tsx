import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TempoSettings} from '../../domain/records';
import {MAX_BPM, MIN_BPM} from '../../domain/speech/tempo';
import {useDraft} from '../../hooks/speech/useDraft';
import {useSaveTempoSettings} from '../../hooks/speech/useSpeechSettings';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {spacing} from '../../styles/metrics';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {ImagePicker} from '../library/ImagePicker';
import {ListRow} from '../ListRow';
import {Thumbnail} from '../Picture';
import {Row} from '../Row';
import {SliderRow} from '../SliderRow';
import {SwitchRow} from '../SwitchRow';
import {BeatGraphic} from './BeatGraphic';
import {MicrophoneNotice} from './MicrophoneNotice';
import {TapPad} from './TapPad';
import {ToolLayout} from './ToolLayout';

const DEFAULT_IMAGE_ID = 'drum';
const MIN_DISPLAY_HEIGHT = 348;

export function TempoMatch({savedSettings}: {savedSettings: TempoSettings}) {
  const {t} = useTranslation();
  const {mutate: saveSettings} = useSaveTempoSettings();
  const {
    value: settings,
    previewValue,
    commitValue,
  } = useDraft(savedSettings, saveSettings);
  const [hasClick, setHasClick] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const imageId = settings.imageId ?? DEFAULT_IMAGE_ID;
  const commitBpm = (bpm: number) => commitValue({...settings, bpm});
  useKeepAwake();

  return (
    <>
      <ToolLayout
        minDisplayHeight={MIN_DISPLAY_HEIGHT}
        display={
          <>
            {/* A new tempo restarts the beat, so it applies only once the drag has ended. */}
            <BeatGraphic
              imageId={imageId}
              bpm={savedSettings.bpm}
              hasClick={hasClick}
            />
            <TapPad targetBpm={settings.bpm} />
          </>
        }>
        <MicrophoneNotice />
        <Card style={styles.controls}>
          <Row>
            <IconButton
              variant="tinted"
              icon={faMinus}
              label={t('speech.tempo.decrease')}
              disabled={settings.bpm <= MIN_BPM}
              onPress={() => commitBpm(settings.bpm - 1)}
            />
            <View style={styles.slider}>
              <SliderRow
                label={t('speech.tempo.target')}
                valueText={t('speech.tempo.bpm', {value: settings.bpm})}
                value={settings.bpm}
                minimum={MIN_BPM}
                maximum={MAX_BPM}
                step={1}
                onChange={bpm => previewValue({...settings, bpm})}
                onComplete={commitBpm}
              />
            </View>
            <IconButton
              variant="tinted"
              icon={faPlus}
              label={t('speech.tempo.increase')}
              disabled={settings.bpm >= MAX_BPM}
              onPress={() => commitBpm(settings.bpm + 1)}
            />
          </Row>
          <SwitchRow
            label={t('speech.tempo.click')}
            value={hasClick}
            onChange={setHasClick}
          />
          <ListRow
            label={t('editor.changePicture')}
            leading={<Thumbnail imageId={imageId} size={40} />}
            onPress={() => setIsPicking(true)}
          />
        </Card>
      </ToolLayout>
      {isPicking && (
        <ImagePicker
          maxCount={1}
          onPick={([image]) => {
            commitValue({...settings, imageId: image.id});
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.xs, paddingBottom: spacing.md},
  slider: {flex: 1},
});
