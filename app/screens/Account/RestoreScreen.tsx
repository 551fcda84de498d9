import {useTranslation} from 'react-i18next';

import {RevisionBrowser} from '../../components/backup/RevisionBrowser';
import {SessionGate} from '../../components/backup/SessionGate';
import {Screen} from '../../components/Screen';

export function RestoreScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('restore.title')}>
      <SessionGate>
        {(account, api) => <RevisionBrowser account={account} api={api} />}
      </SessionGate>
    </Screen>
  );
}
