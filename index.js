import { App } from './src/App';
import { registerPhoneApp } from './src/registerPhoneApp';
import { createPhoneAdapters } from './src/services/native/phone/createPhoneAdapters';

registerPhoneApp(App, createPhoneAdapters);
