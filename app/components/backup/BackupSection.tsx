import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useBackupStatus} from '../../context/BackupContext';
import {useServices} from '../../context/ServicesContext';
import type {BackupStatus} from '../../services/backup/backupStatus';
import {Button} from '../Button';
import {LoadingState} from '../LoadingState';
import {SectionCard} from '../SectionCard';
import {IdleStatus} from './IdleStatus';
import {MergeReportDialog} from './MergeReportDialog';
import {RunningJob} from './RunningJob';
import {SignInPrompt} from './SignInPrompt';
import {StatusRow} from './StatusRow';
import {StoppedJob} from './StoppedJob';

/** The only place that shows a job's progress, questions and outcome. */
export function BackupSection() {
  const {t} = useTranslation();

  if (useServices().serverUrl === null) {
    return (
      <SectionCard icon={faCloudArrowUp} title={t('backup.title')}>
        <StatusRow
          icon={faCloud}
          title={t('backup.noServer.title')}
          message={t('backup.noServer.message')}
        />
      </SectionCard>
    );
  }
  return <ServerBackupSection />;
}

function ServerBackupSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const status = useBackupStatus();

  return (
    <SectionCard
      icon={faCloudArrowUp}
      title={t('backup.title')}
      action={
        status.account && (
          <Button
            variant="text"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
        )
      }>
      <SectionContent status={status} />
      {isFocused && status.mergeReport && (
        <MergeReportDialog report={status.mergeReport} />
      )}
    </SectionCard>
  );
}

function SectionContent({status}: {status: BackupStatus}) {
  const {isLoaded, account, jobState} = status;

  if (!isLoaded) {
    return <LoadingState />;
  }
  if (!account?.api) {
    return <SignInPrompt email={account?.email} />;
  }
  if (jobState === null) {
    return <IdleStatus account={account} api={account.api} />;
  }
  return jobState.stage === 'running' ? (
    <RunningJob job={jobState.job} progress={jobState.progress} />
  ) : (
    <StoppedJob state={jobState} />
  );
}
