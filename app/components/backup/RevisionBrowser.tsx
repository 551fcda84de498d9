import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDateTimeFormatter} from '../../hooks/backup/useDateTimeFormatter';
import {useRevisions} from '../../hooks/backup/useServerBackups';
import type {AccountApi} from '../../services/api/accountApi';
import type {Account} from '../../services/backup/backupStatus';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ListRow} from '../ListRow';
import {LoadingState} from '../LoadingState';
import {SectionCard} from '../SectionCard';
import {RevisionCard} from './RevisionCard';

const capitalizeText = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** The latest backup, above the list of earlier ones. */
export function RevisionBrowser({
  account,
  api,
}: {
  account: Account;
  api: AccountApi;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const {
    data: revisions,
    isFetching,
    refetch,
  } = useRevisions(account.accountId, api);

  if (revisions === undefined) {
    return isFetching ? (
      <LoadingState />
    ) : (
      <EmptyState
        imageIds={['satellite-dish']}
        title={t('restore.unreachable.title')}
        message={t('restore.unreachable.message')}>
        <Button
          icon={faRotateRight}
          label={t('common.retry')}
          onPress={refetch}
        />
      </EmptyState>
    );
  }
  if (revisions.length === 0) {
    return (
      <EmptyState
        imageIds={['cloud']}
        title={t('restore.empty.title')}
        message={t('restore.empty.message', {email: account.email})}>
        <Button label={t('restore.empty.back')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const [latest, ...earlierRevisions] = revisions;
  return (
    <>
      <RevisionCard api={api} revision={latest} isLatest />
      {earlierRevisions.length > 0 && (
        <SectionCard icon={faClockRotateLeft} title={t('restore.earlierList')}>
          <AppText variant="label" color="secondaryText">
            {t('restore.earlierPurpose')}
          </AppText>
          <View>
            {earlierRevisions.map(revision => (
              <ListRow
                key={revision.revision}
                label={capitalizeText(formatDateTime(revision.createdAt))}
                onPress={() => navigation.navigate('EarlierBackup', revision)}
              />
            ))}
          </View>
        </SectionCard>
      )}
    </>
  );
}
