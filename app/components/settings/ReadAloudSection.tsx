import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '../../context/PreferencesContext';
import {useNarration} from '../../hooks/useNarration';
import {useVoices} from '../../hooks/useVoices';
import {Button} from '../Button';
import {FieldError} from '../FieldError';
import {SectionCard} from '../SectionCard';
import {SelectRow} from '../SelectRow';
import {SliderRow} from '../SliderRow';
import {SwitchRow} from '../SwitchRow';

export function ReadAloudSection() {
  const {t} = useTranslation();
  const {preferences, updatePreferences} = usePreferences();
  const {playNarration} = useNarration();
  const {data: voices, isError} = useVoices();

  return (
    <SectionCard icon={faVolumeHigh} title={t('readAloud.title')}>
      <SwitchRow
        label={t('readAloud.enable')}
        description={t('readAloud.purpose')}
        value={preferences.readAloud}
        onChange={readAloud => updatePreferences({readAloud})}
      />
      {isError || voices?.length === 0 ? (
        <FieldError message={t('narration.noVoice')} />
      ) : (
        <>
          <SelectRow
            label={t('readAloud.voice')}
            options={[
              {value: null, label: t('readAloud.defaultVoice')},
              ...(voices ?? []).map(({id, name, language}) => ({
                value: id,
                label: name,
                description: language,
              })),
            ]}
            value={preferences.voiceId}
            onChange={voiceId => updatePreferences({voiceId})}
          />
          <SpeechRateSlider />
          <Button
            variant="outline"
            icon={faPlay}
            label={t('readAloud.preview')}
            onPress={() =>
              playNarration({text: t('readAloud.sample'), audioId: null})
            }
          />
        </>
      )}
    </SectionCard>
  );
}

function SpeechRateSlider() {
  const {t} = useTranslation();
  const {preferences, updatePreferences} = usePreferences();
  const [percent, setPercent] = useState(
    Math.round(preferences.speechRate * 100),
  );

  return (
    <SliderRow
      label={t('readAloud.rate')}
      valueText={t('readAloud.rateValue', {percent})}
      value={percent}
      minimum={50}
      maximum={150}
      step={10}
      onChange={setPercent}
      onComplete={value => updatePreferences({speechRate: value / 100})}
    />
  );
}
