import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { createServices } from './src/create-services';
import { createDeviceServices } from './src/platform/create-device-services';
import { installTextDecoder } from './src/platform/text-decoder';

installTextDecoder();

// At module scope, because a notification action or a widget tap loads the bundle without mounting App.
const services = createServices(createDeviceServices(process.env.EXPO_PUBLIC_API_URL), {
  signInButtonLabel: process.env.EXPO_PUBLIC_SIGN_IN_LABEL,
});

registerRootComponent(() => createElement(App, { services }));
