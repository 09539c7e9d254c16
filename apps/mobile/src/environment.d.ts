/** The settings that a build takes in. */
declare namespace NodeJS {
  interface ProcessEnv {
    [name: `EXPO_PUBLIC_${string}`]: string | undefined;
    APP_ID?: string;
    EAS_PROJECT_ID?: string;
    GOOGLE_SERVICES_JSON?: string;
  }
}
