import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDialogs} from '../../context/DialogContext';
import {useLock} from '../../context/LockContext';
import type {Schedule, ScheduleFormat} from '../../domain/records';
import {summarizeProgress} from '../../domain/scheduleProgress';
import {useStepActions} from '../../hooks/useStepActions';
import {
  useResetStepProgress,
  useStepProgress,
} from '../../hooks/useStepProgress';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {FormatControl} from '../items/FormatControl';
import {useItemActions} from '../items/ItemMenuButton';
import {PlayerScreen} from '../lock/PlayerScreen';
import {MenuButton} from '../MenuButton';
import {QueryContent} from '../QueryContent';
import {ChangeOfPlanDialog} from './ChangeOfPlanDialog';
import {FirstThenView} from './FirstThenView';
import {PresentationView} from './PresentationView';
import {ReviewView} from './ReviewView';
import {ScheduleStatus} from './ScheduleStatus';

const formatViews = {
  review: ReviewView,
  presentation: PresentationView,
  firstThen: FirstThenView,
};

interface SchedulePlayerProps {
  schedule: Schedule;
  format: ScheduleFormat;
  onFormatChange: (format: ScheduleFormat) => void;
}

export function SchedulePlayer({
  schedule,
  format,
  onFormatChange,
}: SchedulePlayerProps) {
  const {t} = useTranslation();
  const {isLocked} = useLock();
  const {confirm} = useDialogs();
  const itemActions = useItemActions(schedule);
  const progressQuery = useStepProgress(schedule);
  const actions = useStepActions(schedule.id);
  const {mutate: resetProgress} = useResetStepProgress();

  const [resetCount, setResetCount] = useState(0);
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const FormatView = formatViews[format];

  // An edit or a new day also clears the checks, which counts as a reset.
  const hasProgress = Object.keys(progressQuery.data ?? {}).length > 0;
  const [hadProgress, setHadProgress] = useState(hasProgress);
  if (hasProgress !== hadProgress) {
    setHadProgress(hasProgress);
    setResetCount(hasProgress ? resetCount : resetCount + 1);
  }

  const confirmReset = async () => {
    const isConfirmed = await confirm({
      title: t('players.resetTitle'),
      message: t('players.resetMessage'),
      confirmLabel: t('players.resetConfirm'),
    });
    if (isConfirmed) {
      resetProgress(schedule.id, {
        onSuccess: () => setResetCount(count => count + 1),
      });
    }
  };

  return (
    <PlayerScreen
      title={schedule.title}
      trailing={
        <MenuButton
          variant="header"
          title={schedule.title}
          actions={[
            {
              icon: faBan,
              label: t('players.changeOfPlan'),
              description: t('players.changeOfPlanPurpose'),
              onPress: () => setIsChangingPlan(true),
            },
            ...itemActions,
          ]}
        />
      }>
      <QueryContent query={progressQuery}>
        {progress => {
          const summary = summarizeProgress(schedule.entries, progress);
          const viewProps = {
            schedule,
            progress,
            actions,
            currentIndex: summary.currentIndex,
          };
          return (
            <>
              <ScheduleStatus {...summary} />
              {/* A reset remounts the view, which then opens on the first step. */}
              <FormatView key={resetCount} {...viewProps} />
              {isChangingPlan && (
                <ChangeOfPlanDialog
                  {...viewProps}
                  onClose={() => setIsChangingPlan(false)}
                />
              )}
            </>
          );
        }}
      </QueryContent>
      {!isLocked && (
        <View style={styles.controls}>
          <FormatControl
            value={format}
            onChange={onFormatChange}
            style={styles.formats}
          />
          <Button
            variant="outline"
            label={t('common.reset')}
            onPress={confirmReset}
          />
        </View>
      )}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', gap: spacing.sm},
  formats: {flex: 1},
});
