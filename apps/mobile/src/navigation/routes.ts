import type { SignInRoutes } from '../features/sign-in/routes';
import type { WaterRoutes } from '../features/water/routes';

export type Routes = { Home: undefined } & SignInRoutes & WaterRoutes;
