import {once} from 'node:events';
import {request} from 'node:http';

import {
  computeRemoteKey,
  type ContractServer,
  readError,
  type SignedInClient,
  signIn,
} from './apiClient';

export function describeMediaContract(getServer: () => ContractServer) {
  describe('media', () => {
    let client: SignedInClient;

    beforeEach(async () => {
      client = await signIn(getServer());
    });

    it('returns an uploaded file as opaque bytes', async () => {
      await client.putMedia('<html>');

      const response = await client.getMedia('<html>');

      expect(await response.text()).toBe('<html>');
      expect(response.headers.get('Content-Type')).toBe(
        'application/octet-stream',
      );
      expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
    });

    it('accepts the same file twice', async () => {
      expect((await client.putMedia('photo')).status).toBe(204);
      expect((await client.putMedia('photo')).status).toBe(204);
    });

    it('rejects a body whose checksum differs from its key', async () => {
      expect(
        await readError(client.putMedia('other', computeRemoteKey('photo'))),
      ).toEqual([400, 'checksum_mismatch']);
    });

    it.each(['abc', computeRemoteKey('photo').toUpperCase()])(
      'rejects the key %s',
      async remoteKey => {
        expect(await readError(client.putMedia('photo', remoteKey))).toEqual([
          400,
          'invalid_request',
        ]);
      },
    );

    it('requires Content-Length', async () => {
      const upload = request(
        `${getServer().url}/backup/media/${computeRemoteKey('photo')}`,
        {
          method: 'PUT',
          headers: {
            Authorization: `Bearer ${client.token}`,
            'Transfer-Encoding': 'chunked',
          },
        },
      );

      const [response] = await once(upload.end('photo'), 'response');
      upload.destroy();

      expect(response.statusCode).toBe(411);
    });

    it.each([
      ['bytes=2-4', '234', 'bytes 2-4/10'],
      ['bytes=7-', '789', 'bytes 7-9/10'],
      ['bytes=-2', '89', 'bytes 8-9/10'],
      ['bytes=8-99', '89', 'bytes 8-9/10'],
      ['bytes=-99', '0123456789', 'bytes 0-9/10'],
    ])(
      'serves the range %s',
      async (range, expectedBody, expectedContentRange) => {
        await client.putMedia('0123456789');

        const response = await client.getMedia('0123456789', {Range: range});

        expect(response.status).toBe(206);
        expect(response.headers.get('Content-Range')).toBe(
          expectedContentRange,
        );
        expect(await response.text()).toBe(expectedBody);
      },
    );

    it('rejects a range outside the file', async () => {
      await client.putMedia('photo');

      expect(
        await readError(client.getMedia('photo', {Range: 'bytes=5-'})),
      ).toEqual([416, 'range_not_satisfiable']);
    });

    it("responds 404 to another account's key", async () => {
      await client.putMedia('photo');
      const otherClient = await signIn(getServer());

      expect(await readError(otherClient.getMedia('photo'))).toEqual([
        404,
        'not_found',
      ]);
    });
  });
}
