import {createHttpClient, type ServerConnection} from './httpClient';

export function createSignInApi(connection: ServerConnection) {
  const {requestJson} = createHttpClient(connection);

  return {
    requestCode: (email: string) =>
      requestJson('post', '/auth/code', {data: {email}}),

    verifyCode: (email: string, code: string) =>
      requestJson('post', '/auth/verify', {data: {email, code}}),
  };
}
