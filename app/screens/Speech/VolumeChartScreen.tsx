import {useTranslation} from 'react-i18next';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {MicrophoneGate} from '../../components/speech/MicrophoneGate';
import {VolumeChart} from '../../components/speech/VolumeChart';
import {useVolumeThresholds} from '../../hooks/speech/useSpeechSettings';

export function VolumeChartScreen() {
  const {t} = useTranslation();
  const thresholdsQuery = useVolumeThresholds();

  return (
    <Screen title={t('speech.volume.title')} layout="bare">
      <MicrophoneGate>
        {onError => (
          <QueryContent query={thresholdsQuery}>
            {thresholds => (
              <VolumeChart
                savedThresholds={thresholds}
                onMicrophoneError={onError}
              />
            )}
          </QueryContent>
        )}
      </MicrophoneGate>
    </Screen>
  );
}
