declare namespace NodeJS {
  interface ProcessEnv {
    /** The address of the share relay. A release build requires HTTPS. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
