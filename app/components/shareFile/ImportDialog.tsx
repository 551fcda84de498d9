import {useTranslation} from 'react-i18next';

import {countRecords} from '../../domain/snapshot/snapshot';
import type {ShareFileImport} from '../../hooks/useShareFileImport';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../Dialog';
import {MergeResult} from './MergeResult';
import {RecordCountList} from './RecordCountList';
import {ShareFileFailure} from './ShareFileFailure';
import {TransferProgress} from './TransferProgress';

/** Follows an import from the picked file to its outcome, and is hidden otherwise. */
export function ImportDialog({fileImport}: {fileImport: ShareFileImport}) {
  const {t} = useTranslation();
  const {stage, summary, error, transfer, startImport, dismissOutcome} =
    fileImport;
  const title = t('shareFile.importFile');

  if (error) {
    return (
      <Dialog title={title} onClose={dismissOutcome}>
        <ShareFileFailure
          error={error}
          retryLabel={t('shareFile.import.chooseFile')}
          onRetry={startImport}
        />
      </Dialog>
    );
  }

  if (summary) {
    return (
      <Dialog title={title} onClose={dismissOutcome}>
        <MergeResult summary={summary} />
        <Button label={t('common.done')} onPress={dismissOutcome} />
      </Dialog>
    );
  }

  if (stage === null || stage.name === 'picking') {
    return null;
  }

  if (stage.name === 'confirming') {
    const {fileName, manifest, answer} = stage;
    return (
      <Dialog
        title={title}
        onClose={() => answer(false)}
        ignoresScrimPress
        footer={
          <ButtonRow>
            <Button
              variant="outline"
              label={t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              label={t('shareFile.import.confirm')}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        }>
        <AppText weight="medium" numberOfLines={3}>
          {fileName ?? t('shareFile.import.contents')}
        </AppText>
        <RecordCountList counts={countRecords(manifest.records)} />
        <AppText variant="label" color="secondaryText">
          {t('shareFile.import.promise')}
        </AppText>
      </Dialog>
    );
  }

  return (
    <Dialog title={title} onClose={transfer.cancelTransfer} ignoresScrimPress>
      <TransferProgress
        label={t(`shareFile.import.${stage.name}`)}
        transfer={transfer}
      />
    </Dialog>
  );
}
