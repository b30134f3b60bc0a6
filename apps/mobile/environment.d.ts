declare namespace NodeJS {
  /** Expo inlines these into the bundle at build time. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SIGN_IN_LABEL?: string;
  }
}
