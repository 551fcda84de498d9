import {
  computeRemoteKey,
  type ContractServer,
  createManifest,
  readError,
  type SignedInClient,
  signIn,
} from './apiClient';

export function describeManifestContract(getServer: () => ContractServer) {
  describe('manifests', () => {
    const first = createManifest();
    const second = createManifest();
    let client: SignedInClient;

    beforeEach(async () => {
      client = await signIn(getServer());
    });

    it('responds 404 before the first backup', async () => {
      expect(
        await readError(client.sendRequest('GET', '/backup/manifest')),
      ).toEqual([404, 'not_found']);
    });

    it('answers a commit with its revision', async () => {
      const response = await client.putManifest(first);

      expect(response.headers.get('ETag')).toBe(`"${first.revision}"`);
      expect(await response.json()).toEqual({
        revision: first.revision,
        createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
        sizeBytes: JSON.stringify(first).length,
      });
    });

    it('returns the committed bytes, including U+0000 and a lone surrogate', async () => {
      const manifest = createManifest({records: {title: 'a\u0000b\ud83d'}});
      await client.putManifest(manifest);

      const response = await client.sendRequest('GET', '/backup/manifest');

      expect(response.headers.get('ETag')).toBe(`"${manifest.revision}"`);
      expect(await response.text()).toBe(JSON.stringify(manifest));
    });

    it.each([
      [{}, 428, 'precondition_required'],
      [{'If-Match': '*'}, 400, 'invalid_request'],
      [{'If-Match': `"${second.revision}"`}, 412, 'stale_revision'],
      [{'If-None-Match': '*'}, 412, 'stale_revision'],
    ])(
      'refuses to replace a backup with the headers %j',
      async (headers, status, code) => {
        await client.putManifest(first);

        const response = client.sendRequest(
          'PUT',
          '/backup/manifest',
          headers,
          JSON.stringify(createManifest()),
        );

        expect(await readError(response)).toEqual([status, code]);
      },
    );

    it('refuses If-Match when the account has no backup', async () => {
      expect(await readError(client.putManifest(second, first))).toEqual([
        412,
        'stale_revision',
      ]);
    });

    it('accepts a replay without changing the current revision', async () => {
      await client.putManifest(first);
      await client.putManifest(second, first);

      expect((await client.putManifest(first)).status).toBe(200);
      expect(
        await (await client.sendRequest('GET', '/backup/manifest')).json(),
      ).toEqual(second);
    });

    it('rejects a reused revision with different bytes', async () => {
      await client.putManifest(first);

      expect(
        await readError(
          client.putManifest({...first, records: {changed: true}}, first),
        ),
      ).toEqual([400, 'invalid_manifest']);
    });

    it.each([
      [{mediaKeys: []}],
      [{revision: 'not-a-uuid', mediaKeys: []}],
      [{revision: first.revision, mediaKeys: ['abc']}],
      [[first.revision, []]],
    ])('rejects the malformed manifest %#', async manifest => {
      expect(await readError(client.putManifest(manifest))).toEqual([
        400,
        'invalid_manifest',
      ]);
    });

    it('rejects a manifest over 16 MiB', async () => {
      const manifest = createManifest({
        records: {text: 'a'.repeat(16 * 2 ** 20)},
      });

      expect(await readError(client.putManifest(manifest))).toEqual([
        413,
        'payload_too_large',
      ]);
    });

    it('lists the media that is not stored', async () => {
      await client.putMedia('photo');

      const response = await client.putManifest(
        createManifest({
          mediaKeys: ['photo', 'voice', 'voice'].map(computeRemoteKey),
        }),
      );

      expect(response.status).toBe(409);
      expect(await response.json()).toMatchObject({
        code: 'missing_media',
        missingKeys: [computeRemoteKey('voice')],
      });
    });

    it('asks again for a file that the server has lost', async () => {
      const manifest = createManifest({mediaKeys: [computeRemoteKey('photo')]});
      await client.putMedia('photo');
      await getServer().removeMediaFiles();

      expect((await client.putManifest(manifest)).status).toBe(409);
      await client.putMedia('photo');
      expect((await client.putManifest(manifest)).status).toBe(200);
    });

    it('lists revisions newest first', async () => {
      await client.putManifest(first);
      await client.putManifest(second, first);

      const response = await client.sendRequest('GET', '/backup/revisions');

      expect(await response.json()).toMatchObject([
        {revision: second.revision},
        {revision: first.revision},
      ]);
    });

    it('returns an earlier revision', async () => {
      await client.putManifest(first);
      await client.putManifest(second, first);

      const response = await client.sendRequest(
        'GET',
        `/backup/manifest?revision=${first.revision}`,
      );

      expect(await response.json()).toEqual(first);
    });
  });
}
