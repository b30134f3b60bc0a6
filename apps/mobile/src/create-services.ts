import { createAuthService } from '@all-one/sync/client';
import type { DeviceServices } from './services/device-services';
import type { Services } from './services/services';
import { createSnackbarService } from './services/snackbar-service';
import { createSessionManager } from './session/create-session-manager';
import { registerBackgroundTasks } from './tasks/register-background-tasks';

export interface BuildSettings {
  signInButtonLabel?: string;
}

export function createServices(
  deviceServices: DeviceServices,
  buildSettings: BuildSettings = {},
): Services {
  const authService = createAuthService(deviceServices.apiClient);
  const sessionManager = createSessionManager(deviceServices, authService);
  const snackbar = createSnackbarService();
  // A message's Undo or Retry belongs to the session that showed it.
  sessionManager.state.subscribe(() => snackbar.dismissMessage());
  return {
    ...deviceServices,
    authService,
    sessionManager,
    snackbar,
    backgroundTasks: registerBackgroundTasks(deviceServices, sessionManager),
    signInButtonLabel: buildSettings.signInButtonLabel ?? 'Continue with Google',
  };
}
