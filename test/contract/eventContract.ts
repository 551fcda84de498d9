import {once} from 'node:events';

import {
  type ContractServer,
  createManifest,
  openEventSocket,
  signIn,
} from './apiClient';

export function describeEventContract(getServer: () => ContractServer) {
  async function subscribeNewAccount() {
    const client = await signIn(getServer());
    const socket = await openEventSocket(getServer(), client.token);
    await once(socket, 'ping');
    return {client, socket};
  }

  describe('events', () => {
    it('announces a committed manifest', async () => {
      const {client, socket} = await subscribeNewAccount();
      const manifest = createManifest();

      const [[message]] = await Promise.all([
        once(socket, 'message'),
        client.putManifest(manifest),
      ]);
      socket.close();

      expect(JSON.parse(String(message))).toEqual({
        type: 'backup.updated',
        revision: manifest.revision,
      });
    });

    it('closes with 4401 on an invalid token', async () => {
      const socket = await openEventSocket(getServer(), 'invalid');

      const [closeCode] = await once(socket, 'close');

      expect(closeCode).toBe(4401);
    });

    it.each(['/auth/session', '/account'])(
      'closes with 4401 after DELETE %s',
      async path => {
        const {client, socket} = await subscribeNewAccount();

        const [[closeCode]] = await Promise.all([
          once(socket, 'close'),
          client.sendRequest('DELETE', path),
        ]);

        expect(closeCode).toBe(4401);
      },
    );
  });
}
