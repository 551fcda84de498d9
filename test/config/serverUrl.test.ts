import {resolveServerUrl} from '../../app/config/serverUrl';

test('prefers the configured URL, without its trailing slash', () => {
  expect(resolveServerUrl('https://backup.example/', '192.168.1.5:8081')).toBe(
    'https://backup.example',
  );
});

test("derives the development server's URL from Metro's host", () => {
  expect(resolveServerUrl(undefined, '192.168.1.5:8081')).toBe(
    'http://192.168.1.5:8080',
  );
});

test('has no server in a release without a configured URL', () => {
  expect(resolveServerUrl('', undefined)).toBeNull();
});
