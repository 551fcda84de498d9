import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {useCancelJob} from '../../hooks/backup/useJobCommands';
import {useStatusAnnouncement} from '../../hooks/backup/useStatusAnnouncement';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {Job} from '../../domain/backupJob';
import type {FileProgress} from '../../services/backup/jobs';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import {StatusRow} from './StatusRow';

function describeProgress(t: TFunction, progress: FileProgress | null): string {
  if (progress === null) {
    return t('backup.running.preparing');
  }
  const {direction, completedCount, totalCount, megabyteCount} = progress;
  if (completedCount === totalCount) {
    return t('backup.running.finishing');
  }
  const fileText = t(`backup.running.${direction}`, {
    completedCount,
    count: totalCount,
  });
  return megabyteCount > 0
    ? t('backup.running.withSize', {progress: fileText, megabyteCount})
    : fileText;
}

export function RunningJob({
  job,
  progress,
}: {
  job: Job;
  progress: FileProgress | null;
}) {
  const {t} = useTranslation();
  const cancelJob = useCancelJob();
  const title = t(`backup.running.${job.type}`);
  useStatusAnnouncement(title);
  // The system suspends the app, and with it the job, when the screen locks.
  useKeepAwake();

  return (
    <>
      <StatusRow
        icon={job.type === 'backup' ? faArrowUp : faArrowDown}
        title={title}
        message={describeProgress(t, progress)}
      />
      <ProgressBar
        ratio={progress ? progress.completedCount / progress.totalCount : 0}
        label={title}
        color="accent"
      />
      <Button
        variant="outline"
        label={t('common.cancel')}
        isBusy={cancelJob.isPending}
        onPress={cancelJob.mutate}
      />
    </>
  );
}
