// The entry point of a debug build on a phone: the phone's adapters, the dev server, and fakes for
// the store and for Apple, whose real receipts and tokens the dev server does not accept.
import { TurboModuleRegistry } from 'react-native';

import { App } from '../src/App';
import { registerPhoneApp } from '../src/registerPhoneApp';
import { createPhoneAdapters } from '../src/services/native/phone/createPhoneAdapters';
import { DEV_SERVER_PORT } from './devServer';
import { createDevAppleSignIn } from './fakes/devAppleSignIn';
import { createFakeBilling } from './fakes/fakeBilling';

// `npm run dev` starts the server on the machine from which Metro served this bundle.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const serverUrl = `http://${new URL(scriptURL).hostname || 'localhost'}:${DEV_SERVER_PORT}`;

registerPhoneApp(App, (config) => ({
  ...createPhoneAdapters({ ...config, serverUrl }),
  appleSignIn: createDevAppleSignIn(serverUrl),
  billing: createFakeBilling(),
}));
