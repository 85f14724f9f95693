import { currentLanguage } from '@keyround/app/src/i18n/i18n';

const READY_CALLBACK = 'onGoogleMapsReady';

function loadScript(key: string) {
  const query = new URLSearchParams({
    key,
    v: 'quarterly',
    loading: 'async',
    libraries: 'maps',
    language: currentLanguage(),
    callback: READY_CALLBACK,
  });
  return new Promise<void>((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(window, { [READY_CALLBACK]: resolve });
    script.src = `https://maps.googleapis.com/maps/api/js?${query}`;
    script.onerror = () => {
      script.remove();
      reject(new Error('Google Maps did not load.'));
    };
    document.head.append(script);
  });
}

/** Resolves with false, having contacted no one but our server, when that has no key. */
export async function loadGoogleMaps(serverUrl: string, onKeyRefused: () => void) {
  const response = await fetch(`${serverUrl}/config.json`);
  if (!response.ok) throw new Error(`The settings were refused with status ${response.status}.`);
  const { google_maps_key: key } = (await response.json()) as { google_maps_key: string | null };
  if (!key) return false;
  // Google calls this name, some time after a map has appeared.
  Object.assign(window, { gm_authFailure: onKeyRefused });
  await loadScript(key);
  return true;
}
