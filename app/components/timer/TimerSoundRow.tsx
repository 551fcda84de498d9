import {useTranslation} from 'react-i18next';

import {timerSoundSources} from '../../constants/timerSounds';
import {usePreferences} from '../../context/PreferencesContext';
import {useServices} from '../../context/ServicesContext';
import {TIMER_SOUNDS} from '../../domain/preferences';
import {SelectRow} from '../SelectRow';

/** Selecting a sound plays it. */
export function TimerSoundRow() {
  const {t} = useTranslation();
  const {audioPlayer, speech} = useServices();
  const {preferences, updatePreferences} = usePreferences();

  return (
    <SelectRow
      label={t('timer.sound')}
      options={TIMER_SOUNDS.map(value => ({
        value,
        label: t(`timer.sounds.${value}`),
      }))}
      value={preferences.timerSound}
      staysOpen
      onChange={timerSound => {
        updatePreferences({timerSound});
        speech.stop();
        audioPlayer.play(timerSoundSources[timerSound]);
      }}
    />
  );
}
