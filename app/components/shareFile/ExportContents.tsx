import {faBoxOpen} from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {BYTES_PER_MEGABYTE} from '../../constants/limits';
import {sumByteCounts} from '../../domain/shareFile/format';
import {
  isSnapshotEmpty,
  countRecords,
  listOwnerNames,
} from '../../domain/snapshot/snapshot';
import {useNameListFormatter} from '../../hooks/useNameListFormatter';
import type {ExportPlan} from '../../services/shareFile/exportShareFile';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {OutcomeMessage} from './OutcomeMessage';
import {RecordCountList} from './RecordCountList';

interface ExportContentsProps {
  plan: ExportPlan;
}

/** Shows what a share file will hold, before it is made. */
export function ExportContents({plan}: ExportContentsProps) {
  const {t} = useTranslation();
  const formatNames = useNameListFormatter();
  const {records} = plan.manifest;
  const megabytes = sumByteCounts(plan.mediaFiles) / BYTES_PER_MEGABYTE;

  if (isSnapshotEmpty(records)) {
    return (
      <OutcomeMessage
        icon={faBoxOpen}
        color="accent"
        title={t('shareFile.export.emptyTitle')}
        message={t('shareFile.export.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Row style={styles.heading}>
        <AppText weight="medium">{t('shareFile.export.contents')}</AppText>
        <AppText variant="label" color="secondaryText">
          {megabytes < 1
            ? t('shareFile.export.smallSize')
            : t('shareFile.export.size', {megabytes: Math.round(megabytes)})}
        </AppText>
      </Row>
      <RecordCountList counts={countRecords(records)} />
      {plan.missingPaths.length > 0 && (
        <AppText variant="label" color="danger">
          {t('shareFile.export.missing', {
            names: formatNames(listOwnerNames(records, plan.missingPaths)),
          })}
        </AppText>
      )}
      <AppText variant="label" color="secondaryText">
        {t('shareFile.export.privacy')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});
