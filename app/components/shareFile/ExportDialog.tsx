import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useTranslation} from 'react-i18next';

import {isSnapshotEmpty} from '../../domain/snapshot/snapshot';
import {useShareFileExport} from '../../hooks/useShareFileExport';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {LoadingState} from '../LoadingState';
import {ExportContents} from './ExportContents';
import {ShareFileFailure} from './ShareFileFailure';
import {TransferProgress} from './TransferProgress';

interface ExportDialogProps {
  /** Null exports the whole library. */
  itemId: string | null;
  dialogTitle: string;
  /** The file's name, without its extension. */
  fileTitle: string;
  onClose: () => void;
}

export function ExportDialog({
  itemId,
  dialogTitle,
  fileTitle,
  onClose,
}: ExportDialogProps) {
  const {t} = useTranslation();
  const {plan, error, isExporting, transfer, startExport, clearError} =
    useShareFileExport(itemId, fileTitle, onClose);

  function renderContent() {
    if (error) {
      return (
        <ShareFileFailure
          error={error}
          retryLabel={t('common.retry')}
          onRetry={clearError}
        />
      );
    }
    if (isExporting) {
      const label = t('shareFile.export.progress');
      return <TransferProgress label={label} transfer={transfer} />;
    }
    return plan ? <ExportContents plan={plan} /> : <LoadingState />;
  }

  function renderFooter() {
    if (!plan || error || isExporting) {
      return null;
    }
    return isSnapshotEmpty(plan.manifest.records) ? (
      <Button label={t('common.ok')} onPress={onClose} />
    ) : (
      <Button
        icon={faArrowUpFromBracket}
        label={t('shareFile.export.share')}
        onPress={() => startExport(plan)}
      />
    );
  }

  return (
    <Dialog
      title={dialogTitle}
      onClose={onClose}
      ignoresScrimPress={isExporting}
      footer={renderFooter()}>
      {renderContent()}
    </Dialog>
  );
}
