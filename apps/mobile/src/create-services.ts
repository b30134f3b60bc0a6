import { createAuthService } from '@all-one/sync/client';
import type { DeviceServices } from './services/device-services';
import type { Services } from './services/services';
import { createSnackbarService } from './services/snackbar-service';
import { createSessionManager } from './session/create-session-manager';

export interface BuildSettings {
  signInButtonLabel?: string;
}

export function createServices(
  deviceServices: DeviceServices,
  buildSettings: BuildSettings = {},
): Services {
  const authService = createAuthService(deviceServices.apiClient);
  return {
    ...deviceServices,
    authService,
    sessionManager: createSessionManager(deviceServices, authService),
    snackbar: createSnackbarService(),
    signInButtonLabel: buildSettings.signInButtonLabel ?? 'Continue with Google',
  };
}
