import type {WebSocket} from 'ws';

import type {Accounts} from './accounts';
import type {Schemas} from './http';

const CLOSE_UNAUTHORIZED = 4401;

/** Serves one client of `/backup/events`. Its first message is its token. */
export function serveEventSocket(socket: WebSocket, accounts: Accounts) {
  socket.on('error', () => socket.terminate());
  socket.once('message', data => {
    const token = data.toString();
    const account = accounts.findAccount(token);
    if (!account) {
      socket.close(CLOSE_UNAUTHORIZED, 'unauthorized');
      return;
    }

    const sendUpdate = (revision: string) => {
      const event: Schemas['BackupEvent'] = {type: 'backup.updated', revision};
      socket.send(JSON.stringify(event));
    };
    const checkSession = () => {
      if (!accounts.findAccount(token)) {
        socket.close(CLOSE_UNAUTHORIZED, 'unauthorized');
      }
    };
    account.backup.on('updated', sendUpdate);
    accounts.on('sessionEnded', checkSession);
    socket.once('close', () => {
      account.backup.off('updated', sendUpdate);
      accounts.off('sessionEnded', checkSession);
    });
    socket.ping();
  });
}
