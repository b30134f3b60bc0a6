export { signInScreens } from './screens';
export { SignInAgainButton } from './sign-in-again-button';
export { WelcomeScreen } from './welcome-screen';
