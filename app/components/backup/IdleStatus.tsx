import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBackupStatus} from '../../context/BackupContext';
import {useDateTimeFormatter} from '../../hooks/backup/useDateTimeFormatter';
import {useNameListFormatter} from '../../hooks/useNameListFormatter';
import {useEnqueueJob} from '../../hooks/backup/useJobCommands';
import {useRevisions} from '../../hooks/backup/useServerBackups';
import {useStatusAnnouncement} from '../../hooks/backup/useStatusAnnouncement';
import type {AccountApi} from '../../services/api/accountApi';
import type {Account} from '../../services/backup/backupStatus';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {ConsentDialog} from './ConsentDialog';
import {Notice} from './Notice';
import {StatusRow} from './StatusRow';

/** The last backup and the two actions, shown while no job is queued. */
export function IdleStatus({
  account,
  api,
}: {
  account: Account;
  api: AccountApi;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const formatNames = useNameListFormatter();
  const enqueueJob = useEnqueueJob();
  const {lastBackupAt, skippedNames, knownRevisions} = useBackupStatus();
  const latest = useRevisions(account.accountId, api).data?.at(0);
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const {email} = account;
  const hasNewerBackup =
    latest !== undefined && !knownRevisions.includes(latest.revision);
  const title =
    lastBackupAt === null
      ? t('backup.neverBackedUp')
      : t('backup.backedUp', {date: formatDateTime(lastBackupAt)});
  useStatusAnnouncement(title);

  // A change of account clears `lastBackupAt`, so each account needs its own consent.
  const hasConsent = lastBackupAt !== null;

  const startBackup = () => {
    setIsConsentOpen(false);
    enqueueJob.mutate({type: 'backup'});
  };

  return (
    <>
      {lastBackupAt === null ? (
        <StatusRow icon={faCloud} title={title} message={email} />
      ) : (
        <StatusRow
          icon={faCheck}
          tone="success"
          title={title}
          message={email}
        />
      )}
      {lastBackupAt !== null && skippedNames.length > 0 && (
        <Notice
          icon={faTriangleExclamation}
          isWarning
          title={t('backup.skippedUploads.title')}
          message={t('backup.skippedUploads.message', {
            names: formatNames(skippedNames),
          })}
        />
      )}
      {hasNewerBackup && (
        <Notice
          icon={faMobileScreen}
          title={t('backup.otherDevice.title')}
          message={t('backup.otherDevice.message', {
            date: formatDateTime(latest.createdAt),
          })}
        />
      )}
      <ButtonRow>
        <Button
          variant={hasNewerBackup ? 'outline' : 'primary'}
          label={t('backup.backUpNow')}
          isBusy={enqueueJob.isPending}
          onPress={hasConsent ? startBackup : () => setIsConsentOpen(true)}
        />
        <Button
          variant={hasNewerBackup ? 'primary' : 'outline'}
          label={t('backup.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ButtonRow>
      {isConsentOpen && (
        <ConsentDialog
          email={email}
          onConfirm={startBackup}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </>
  );
}
