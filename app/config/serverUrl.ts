const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * @param configuredUrl The value of `EXPO_PUBLIC_SERVER_URL`.
 * @param developmentHost The `host:port` of Metro, or undefined in a release.
 *   The development server runs on the same computer as Metro.
 */
export function resolveServerUrl(
  configuredUrl: string | undefined,
  developmentHost: string | undefined,
): string | null {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (developmentHost) {
    const hostname = developmentHost.replace(/:\d+$/, '');
    return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
  }
  return null;
}
