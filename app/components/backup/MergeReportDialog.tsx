import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';

import {useBackupManager} from '../../context/BackupContext';
import {useNameListFormatter} from '../../hooks/useNameListFormatter';
import type {MergeReport} from '../../services/backup/jobs';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {MergeResult} from '../shareFile/MergeResult';
import {Notice} from './Notice';

export function MergeReportDialog({report}: {report: MergeReport}) {
  const {t} = useTranslation();
  const {dismissMergeReport} = useBackupManager();
  const formatNames = useNameListFormatter();
  const {summary, skippedNames} = report;

  return (
    <Dialog title={t('restore.title')} onClose={dismissMergeReport}>
      <MergeResult summary={summary} />
      {skippedNames.length > 0 && (
        <Notice
          icon={faTriangleExclamation}
          isWarning
          title={t('backup.skippedDownloads.title')}
          message={t('backup.skippedDownloads.message', {
            names: formatNames(skippedNames),
          })}
        />
      )}
      <Button label={t('common.done')} onPress={dismissMergeReport} />
    </Dialog>
  );
}
