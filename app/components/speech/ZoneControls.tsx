import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePreferences} from '../../context/PreferencesContext';
import {
  MAX_THRESHOLD_DB,
  MIN_THRESHOLD_DB,
  MIN_THRESHOLD_GAP_DB,
  setHighThreshold,
  setLowThreshold,
  type VolumeThresholds,
} from '../../domain/speech/volume';
import {useActiveLearnerId, useLearners} from '../../hooks/useLearners';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {SectionCard} from '../SectionCard';
import {SliderRow} from '../SliderRow';
import {SwitchRow} from '../SwitchRow';

interface ZoneControlsProps {
  thresholds: VolumeThresholds;
  /** Called during a drag. */
  onPreview: (thresholds: VolumeThresholds) => void;
  onCommit: (thresholds: VolumeThresholds) => void;
  onCalibrate: () => void;
}

/** The thresholds. Locking hides the controls, which leaves the screen to the meter. */
export function ZoneControls({
  thresholds,
  onPreview,
  onCommit,
  onCalibrate,
}: ZoneControlsProps) {
  const {t} = useTranslation();
  const {preferences, updatePreferences} = usePreferences();
  const learnerId = useActiveLearnerId();
  const learner = useLearners().data?.find(({id}) => id === learnerId);
  const [isLocked, setIsLocked] = useState(false);

  const getSliderProps = (
    valueDb: number,
    setThreshold: typeof setLowThreshold,
  ) => ({
    value: valueDb,
    valueText: t('speech.volume.decibels', {value: -valueDb}),
    minimum: MIN_THRESHOLD_DB,
    maximum: MAX_THRESHOLD_DB,
    step: 1,
    onChange: (nextDb: number) => onPreview(setThreshold(thresholds, nextDb)),
    onComplete: (nextDb: number) => onCommit(setThreshold(thresholds, nextDb)),
  });

  return (
    <SectionCard
      icon={faSliders}
      title={
        learner
          ? t('speech.volume.zonesTitleFor', {name: learner.name})
          : t('speech.volume.zonesTitle')
      }
      action={
        <IconButton
          icon={isLocked ? faLock : faLockOpen}
          label={t(isLocked ? 'speech.volume.unlock' : 'speech.volume.lock')}
          onPress={() => setIsLocked(!isLocked)}
        />
      }>
      {isLocked ? (
        <AppText variant="label" color="secondaryText">
          {t('speech.volume.range', {
            low: -thresholds.lowDb,
            high: -thresholds.highDb,
          })}
        </AppText>
      ) : (
        <>
          <View>
            <SliderRow
              label={t('speech.volume.highThreshold')}
              lowerLimit={MIN_THRESHOLD_DB + MIN_THRESHOLD_GAP_DB}
              {...getSliderProps(thresholds.highDb, setHighThreshold)}
            />
            <SliderRow
              label={t('speech.volume.lowThreshold')}
              upperLimit={MAX_THRESHOLD_DB - MIN_THRESHOLD_GAP_DB}
              {...getSliderProps(thresholds.lowDb, setLowThreshold)}
            />
            <Button
              variant="outline"
              icon={faMicrophone}
              label={t('speech.volume.calibration.title')}
              onPress={onCalibrate}
            />
          </View>
          <SwitchRow
            label={t('speech.volume.steady')}
            description={t('speech.volume.steadyDescription')}
            value={preferences.steadyFeedback}
            onChange={steadyFeedback => updatePreferences({steadyFeedback})}
          />
        </>
      )}
    </SectionCard>
  );
}
