import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {RecordCounts} from '../../domain/snapshot/snapshot';
import {useDateTimeFormatter} from '../../hooks/backup/useDateTimeFormatter';
import {useEnqueueJob} from '../../hooks/backup/useJobCommands';
import {useRevisionCounts} from '../../hooks/backup/useServerBackups';
import type {AccountApi} from '../../services/api/accountApi';
import {isTransientError} from '../../services/api/errors';
import type {Schemas} from '../../services/api/httpClient';
import {getFailureReason} from '../../services/backup/failures';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {FieldError} from '../FieldError';
import {LoadingState} from '../LoadingState';
import {SectionCard} from '../SectionCard';
import {RecordCountList} from '../shareFile/RecordCountList';

interface RevisionCardProps {
  api: AccountApi;
  revision: Schemas['Revision'];
  isLatest: boolean;
}

/** A backup's date and contents, and the button that restores it. */
export function RevisionCard({
  api,
  revision: {revision, createdAt},
  isLatest,
}: RevisionCardProps) {
  const {t} = useTranslation();
  const formatDateTime = useDateTimeFormatter();
  const {
    data: counts,
    error,
    isFetching,
    refetch,
  } = useRevisionCounts(api, revision);

  return (
    <SectionCard
      icon={faCloudArrowDown}
      title={t(isLatest ? 'restore.latest' : 'restore.earlier')}>
      <AppText variant="subtitle">
        {t('restore.made', {date: formatDateTime(createdAt)})}
      </AppText>
      {counts && (
        <RevisionContents
          counts={counts}
          revision={isLatest ? null : revision}
        />
      )}
      {!counts && isFetching && <LoadingState />}
      {!counts && !isFetching && (
        <>
          <FieldError
            message={
              isTransientError(error)
                ? t('restore.unreachable.message')
                : t(`backup.reasons.${getFailureReason(error)}`)
            }
          />
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={refetch}
          />
        </>
      )}
    </SectionCard>
  );
}

function RevisionContents({
  counts,
  revision,
}: {
  counts: RecordCounts;
  revision: string | null;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const enqueueJob = useEnqueueJob();

  const startRestore = () =>
    enqueueJob.mutate(
      {type: 'restore', revision},
      {
        onSuccess: () =>
          navigation.navigate('Settings', undefined, {pop: true}),
      },
    );

  return (
    <>
      {Object.values(counts).some(count => count > 0) ? (
        <RecordCountList counts={counts} />
      ) : (
        <AppText>{t('restore.noRecords')}</AppText>
      )}
      <AppText variant="label" color="secondaryText">
        {t('restore.promise')}
      </AppText>
      <Button
        label={t('restore.confirm')}
        isBusy={enqueueJob.isPending}
        onPress={startRestore}
      />
    </>
  );
}
