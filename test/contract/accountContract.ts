import {
  computeRemoteKey,
  type ContractServer,
  createEmail,
  createManifest,
  postJson,
  readError,
  requestCode,
  signIn,
} from './apiClient';

const DAY_MS = 86_400_000;

export function describeAccountContract(getServer: () => ContractServer) {
  const verifyCode = (email: string, code: string) =>
    postJson(getServer(), '/auth/verify', {email, code});

  async function guessWrongly(email: string, guessCount: number) {
    for (let index = 0; index < guessCount; index += 1) {
      await verifyCode(email, 'wrong');
    }
  }

  describe('sign-in', () => {
    it('gives a session of 90 days', async () => {
      const {expiresAt} = await signIn(getServer());

      expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90, 0);
    });

    it('ignores the case and the surrounding spaces of the address', async () => {
      const email = createEmail();

      const first = await signIn(getServer(), email);
      const second = await signIn(getServer(), ` ${email.toUpperCase()} `);

      expect(second.accountId).toBe(first.accountId);
    });

    it.each([
      [{email: 'not an address'}, 'invalid_email'],
      [{}, 'invalid_request'],
    ])('rejects the code request %j', async (body, expectedCode) => {
      expect(
        await readError(postJson(getServer(), '/auth/code', body)),
      ).toEqual([400, expectedCode]);
    });

    it('accepts a code once', async () => {
      const email = createEmail();
      const code = await requestCode(getServer(), email);
      await verifyCode(email, code);

      expect(await readError(verifyCode(email, code))).toEqual([
        401,
        'invalid_code',
      ]);
    });

    it.each([
      [4, 200],
      [5, 401],
      [10, 429],
    ])(
      'after %i wrong guesses responds %i to the right code',
      async (guessCount, expectedStatus) => {
        const email = createEmail();
        const code = await requestCode(getServer(), email);
        await guessWrongly(email, guessCount);

        expect((await verifyCode(email, code)).status).toBe(expectedStatus);
      },
    );

    it('limits an address to one code a minute', async () => {
      const email = createEmail();
      await requestCode(getServer(), email);

      const response = await postJson(getServer(), '/auth/code', {email});

      expect(await readError(response)).toEqual([429, 'rate_limited']);
      expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
      expect(Number(response.headers.get('Retry-After'))).toBeLessThanOrEqual(
        60,
      );
    });
  });

  describe('sessions', () => {
    it.each([
      ['DELETE', '/auth/session'],
      ['DELETE', '/account'],
      ['GET', '/backup/manifest'],
      ['PUT', '/backup/manifest'],
      ['GET', '/backup/revisions'],
      ['GET', `/backup/media/${computeRemoteKey('photo')}`],
      ['PUT', `/backup/media/${computeRemoteKey('photo')}`],
    ])('after sign-out responds 401 to %s %s', async (method, path) => {
      const client = await signIn(getServer());
      await client.sendRequest('DELETE', '/auth/session');

      expect(await readError(client.sendRequest(method, path))).toEqual([
        401,
        'unauthorized',
      ]);
    });

    it('keeps the other sessions after sign-out', async () => {
      const email = createEmail();
      const phone = await signIn(getServer(), email);
      const tablet = await signIn(getServer(), email);

      await phone.sendRequest('DELETE', '/auth/session');

      expect(
        (await tablet.sendRequest('GET', '/backup/revisions')).status,
      ).toBe(200);
    });
  });

  describe('account deletion', () => {
    it('succeeds again on a retry', async () => {
      const client = await signIn(getServer());

      expect((await client.sendRequest('DELETE', '/account')).status).toBe(204);
      expect((await client.sendRequest('DELETE', '/account')).status).toBe(204);
    });

    it('leaves no backup for the next sign-in with the address', async () => {
      const email = createEmail();
      const client = await signIn(getServer(), email);
      await client.putManifest(createManifest());

      await client.sendRequest('DELETE', '/account');

      const newClient = await signIn(getServer(), email);
      expect(
        (await newClient.sendRequest('GET', '/backup/manifest')).status,
      ).toBe(404);
    });
  });
}
