import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faExclamation} from '@fortawesome/free-solid-svg-icons/faExclamation';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {useCancelJob, useEnqueueJob} from '../../hooks/backup/useJobCommands';
import {useStatusAnnouncement} from '../../hooks/backup/useStatusAnnouncement';
import type {JobState} from '../../services/backup/backupStatus';
import type {Job} from '../../domain/backupJob';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {StatusRow, type StatusRowProps} from './StatusRow';

type StoppedState = Exclude<JobState, {stage: 'running'}>;

interface Prompt {
  status: StatusRowProps;
  cancelLabel: string;
  continueLabel: string;
  nextJob: Job;
}

function createPrompt(t: TFunction, state: StoppedState): Prompt {
  const {job} = state;
  if (state.stage === 'waiting') {
    return {
      status: {
        icon: faClock,
        title: t(
          state.isOnline
            ? 'backup.waiting.unreachable'
            : 'backup.waiting.offline',
        ),
        message: t(`backup.waiting.${job.type}`),
      },
      cancelLabel: t('common.cancel'),
      continueLabel: t('backup.waiting.retry'),
      nextJob: job,
    };
  }
  if (state.stage === 'staleBase') {
    return {
      status: {
        icon: faMobileScreen,
        title: t('backup.staleBase.title'),
        message: t('backup.staleBase.message'),
      },
      cancelLabel: t('backup.staleBase.decline'),
      continueLabel: t('backup.staleBase.confirm'),
      nextJob: {type: 'backup', mayMerge: true},
    };
  }
  return {
    status: {
      icon: faExclamation,
      tone: 'danger',
      title: t(`backup.failed.${job.type}`),
      message: t(`backup.reasons.${state.reason}`),
    },
    cancelLabel: t('backup.failed.dismiss'),
    continueLabel: t('common.retry'),
    nextJob: job,
  };
}

/** A job that waits for a retry or for the caregiver's answer. */
export function StoppedJob({state}: {state: StoppedState}) {
  const {t} = useTranslation();
  const enqueueJob = useEnqueueJob();
  const cancelJob = useCancelJob();
  const {status, cancelLabel, continueLabel, nextJob} = createPrompt(t, state);
  useStatusAnnouncement(status.title);

  return (
    <>
      <StatusRow {...status} />
      <ButtonRow>
        <Button
          variant="outline"
          label={cancelLabel}
          onPress={cancelJob.mutate}
        />
        <Button
          label={continueLabel}
          onPress={() => enqueueJob.mutate(nextJob)}
        />
      </ButtonRow>
    </>
  );
}
