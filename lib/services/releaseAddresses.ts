import type { ServerAddresses } from './httpServer';

function requireHttpsUrl(name: string, url: string | undefined): string {
  if (!url?.startsWith('https://')) throw new Error(`${name} must be an https:// URL, but it is "${url}".`);
  return url.replace(/\/+$/, '');
}

/** `liveUrl` defaults to `apiUrl`, for a proxy that routes /socket.io to the socket server. */
export function parseReleaseAddresses(
  apiUrl: string | undefined,
  liveUrl: string | undefined,
): ServerAddresses {
  return {
    apiUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', apiUrl),
    liveUrl: requireHttpsUrl('EXPO_PUBLIC_LIVE_URL', liveUrl || apiUrl),
  };
}
