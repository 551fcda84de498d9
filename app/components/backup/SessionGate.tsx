import type {ReactNode} from 'react';

import {useBackupStatus} from '../../context/BackupContext';
import type {AccountApi} from '../../services/api/accountApi';
import type {Account} from '../../services/backup/backupStatus';
import {Card} from '../Card';
import {SignInPrompt} from './SignInPrompt';

interface SessionGateProps {
  children: (account: Account, api: AccountApi) => ReactNode;
}

/** Renders its children while there is a session, and otherwise asks for a sign-in. */
export function SessionGate({children}: SessionGateProps) {
  const {account} = useBackupStatus();

  return account?.api ? (
    children(account, account.api)
  ) : (
    <Card>
      <SignInPrompt email={account?.email} />
    </Card>
  );
}
