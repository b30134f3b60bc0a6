import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { App } from '../../apps/mobile/src/app';
import { createServices } from '../../apps/mobile/src/create-services';
import { createBrowserServices } from './create-browser-services';
import { DeviceControls } from './device-controls';

const browserServices = createBrowserServices();
const services = createServices(browserServices, {
  signInButtonLabel: process.env.EXPO_PUBLIC_SIGN_IN_LABEL,
});

export function PreviewApp(): ReactNode {
  return (
    <>
      <App services={services} />
      <DeviceControls services={browserServices} />
      <Toaster position="top-center" theme="system" />
    </>
  );
}
