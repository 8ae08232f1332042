// The browser preview's entry point. `?server=` overrides the server's address.
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayer from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { createRoot } from 'react-dom/client';
import { Image } from 'react-native';

import { version as appVersion } from '../package.json';
import { App } from '../src/App';
import { useSettingsStore } from '../src/store/settings';
import { DEV_SERVER_PORT } from './devServer';
import { createDevAppleSignIn } from './fakes/devAppleSignIn';
import { createPreviewAdapters } from './fakes/createPreviewAdapters';
import { ignorePlayRejections } from './ignorePlayRejections';
import { loadPreviewFonts } from './loadPreviewFonts';

declare global {
  /** Lets a screenshot test switch the language without a reload. */
  var ezwaSettings: typeof useSettingsStore;
}

globalThis.ezwaSettings = useSettingsStore;

// Lottie's browser player would otherwise fetch its WebAssembly from a CDN.
setWasmUrl(Image.resolveAssetSource(lottiePlayer)?.uri ?? '');

ignorePlayRejections();

const serverUrl =
  new URLSearchParams(window.location.search).get('server') ??
  `http://${window.location.hostname}:${DEV_SERVER_PORT}`;
const adapters = {
  ...createPreviewAdapters({ serverUrl, appVersion }),
  appleSignIn: createDevAppleSignIn(serverUrl),
};

loadPreviewFonts().then(() => {
  createRoot(document.getElementById('root') as HTMLElement).render(<App adapters={adapters} />);
});
