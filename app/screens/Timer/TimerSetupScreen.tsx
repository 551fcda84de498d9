import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {yupResolver} from '@hookform/resolvers/yup';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {boolean, object, string} from 'yup';

import {Button} from '../../components/Button';
import {DurationField} from '../../components/DurationField';
import {ListRow} from '../../components/ListRow';
import {PictureField} from '../../components/PictureField';
import {Screen} from '../../components/Screen';
import {SectionCard} from '../../components/SectionCard';
import {SwitchRow} from '../../components/SwitchRow';
import {RunningTimerCard} from '../../components/timer/RunningTimerCard';
import {TimerPresetList} from '../../components/timer/TimerPresetList';
import {useServices} from '../../context/ServicesContext';
import {useTimer} from '../../context/TimerContext';
import {useToast} from '../../context/ToastContext';
import {createDurationSchema} from '../../hooks/createDurationSchema';
import {useOpenTimer} from '../../hooks/useOpenTimer';
import {useTapGuard} from '../../hooks/useTapGuard';
import {useSaveTimerPreset} from '../../hooks/useTimerPresets';

export function TimerSetupScreen() {
  const {t} = useTranslation();
  const {ids, permissions} = useServices();
  const {timer, areNotificationsDenied} = useTimer();
  const showToast = useToast();
  const openTimer = useOpenTimer();
  const acceptTap = useTapGuard();
  const {mutate: savePreset} = useSaveTimerPreset();
  const {imageId, durationSec, soundEnabled} = timer.configuration;
  const {control, handleSubmit} = useForm({
    defaultValues: {imageId, durationSec, soundEnabled},
    resolver: yupResolver(
      object({
        imageId: string().nullable().defined(),
        durationSec: createDurationSchema(t),
        soundEnabled: boolean().required(),
      }),
    ),
  });

  const submitTimer = handleSubmit(settings =>
    openTimer({...settings, entryId: null}),
  );
  const submitPreset = handleSubmit(settings =>
    savePreset(
      {id: ids.createId(), ...settings},
      {onSuccess: () => showToast(t('timer.presets.saved'))},
    ),
  );

  return (
    <Screen
      title={t('tabs.Timer')}
      hasTabBar
      footer={
        <Button
          icon={faPlay}
          label={t('timer.start')}
          onPress={() => acceptTap('start') && submitTimer()}
        />
      }>
      <RunningTimerCard />
      <TimerPresetList />
      <SectionCard icon={faClock} title={t('timer.duration')}>
        <Controller
          control={control}
          name="durationSec"
          render={({field, fieldState}) => (
            <DurationField
              valueSec={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </SectionCard>
      <SectionCard icon={faImage} title={t('timer.pictureAndSound')}>
        <Controller
          control={control}
          name="imageId"
          render={({field}) => (
            <PictureField imageId={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="soundEnabled"
          render={({field}) => (
            <SwitchRow
              label={t('timer.soundAtEnd')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {areNotificationsDenied && (
          <ListRow
            label={t('timer.notificationsOff')}
            description={t('timer.notificationsOffMessage')}
            onPress={() => permissions.openSettings()}
          />
        )}
      </SectionCard>
      <Button
        variant="outline"
        icon={faBookmark}
        label={t('timer.presets.save')}
        onPress={() => acceptTap('preset') && submitPreset()}
      />
    </Screen>
  );
}
