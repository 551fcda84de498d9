import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RevisionCard} from '../../components/backup/RevisionCard';
import {SessionGate} from '../../components/backup/SessionGate';
import {Screen} from '../../components/Screen';
import type {Schemas} from '../../services/api/httpClient';

export function EarlierBackupScreen({
  route,
}: StaticScreenProps<Schemas['Revision']>) {
  const {t} = useTranslation();

  return (
    <Screen title={t('restore.title')}>
      <SessionGate>
        {(_, api) => (
          <RevisionCard api={api} revision={route.params} isLatest={false} />
        )}
      </SessionGate>
    </Screen>
  );
}
