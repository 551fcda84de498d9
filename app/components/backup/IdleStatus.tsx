import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useBackupStatus} from '../../context/BackupContext';
import {useDialogs} from '../../context/DialogContext';
import {
  useDateTimeFormatter,
  useNameListFormatter,
} from '../../hooks/backup/useBackupFormatters';
import {useEnqueueJob} from '../../hooks/backup/useJobCommands';
import {useRevisions} from '../../hooks/backup/useServerBackups';
import {useStatusAnnouncement} from '../../hooks/backup/useStatusAnnouncement';
import type {AccountApi} from '../../services/api/accountApi';
import type {Account} from '../../services/backup/backupStatus';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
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
  const {confirm} = useDialogs();
  const formatDateTime = useDateTimeFormatter();
  const formatNames = useNameListFormatter();
  const enqueueJob = useEnqueueJob();
  const {lastBackupAt, skippedNames, knownRevisions} = useBackupStatus();
  const latest = useRevisions(account.accountId, api).data?.at(0);
  const {email} = account;
  const title =
    lastBackupAt === null
      ? t('backup.neverBackedUp')
      : t('backup.backedUp', {date: formatDateTime(lastBackupAt)});
  useStatusAnnouncement(title);

  const startBackup = async () => {
    // A change of account clears `lastBackupAt`, so each account needs its own consent.
    const hasConsent =
      lastBackupAt !== null ||
      (await confirm({
        title: t('backup.consent.title'),
        message: t('backup.consent.message', {email}),
        confirmLabel: t('backup.consent.confirm'),
      }));
    if (hasConsent) {
      enqueueJob.mutate({type: 'backup'});
    }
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
      {latest && !knownRevisions.includes(latest.revision) && (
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
          label={t('backup.backUpNow')}
          isBusy={enqueueJob.isPending}
          onPress={startBackup}
        />
        <Button
          variant="outline"
          label={t('backup.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ButtonRow>
    </>
  );
}
