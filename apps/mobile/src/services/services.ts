import type { AuthService } from '@all-one/sync/client';
import type { BackgroundTasks } from './background-tasks';
import type { DeviceServices } from './device-services';
import type { SessionManager } from './session-manager';
import type { SnackbarService } from './snackbar-service';

export interface Services extends DeviceServices {
  authService: AuthService;
  sessionManager: SessionManager;
  snackbar: SnackbarService;
  backgroundTasks: BackgroundTasks;
  signInButtonLabel: string;
}
