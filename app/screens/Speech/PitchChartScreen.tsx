import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {MicrophoneGate} from '../../components/speech/MicrophoneGate';
import {PitchChart} from '../../components/speech/PitchChart';

export function PitchChartScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('speech.pitch.title')} layout="fill">
      <MicrophoneGate>
        {onError => <PitchChart onMicrophoneError={onError} />}
      </MicrophoneGate>
    </Screen>
  );
}
