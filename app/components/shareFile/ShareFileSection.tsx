import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShareFileImport} from '../../hooks/useShareFileImport';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {SectionCard} from '../SectionCard';
import {ExportDialog} from './ExportDialog';
import {ImportDialog} from './ImportDialog';

export function ShareFileSection() {
  const {t} = useTranslation();
  const fileImport = useShareFileImport();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <SectionCard icon={faShareNodes} title={t('shareFile.title')}>
      <AppText variant="label" color="secondaryText">
        {t('shareFile.purpose')}
      </AppText>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('shareFile.exportLibrary')}
          onPress={() => setIsExportOpen(true)}
        />
        <Button
          variant="outline"
          label={t('shareFile.importFile')}
          disabled={fileImport.stage !== null}
          onPress={fileImport.startImport}
        />
      </ButtonRow>
      {isExportOpen && (
        <ExportDialog
          itemId={null}
          dialogTitle={t('shareFile.exportLibrary')}
          fileTitle={t('shareFile.export.libraryFileName')}
          onClose={() => setIsExportOpen(false)}
        />
      )}
      <ImportDialog fileImport={fileImport} />
    </SectionCard>
  );
}
