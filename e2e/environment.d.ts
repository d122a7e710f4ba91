declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PREVIEW_PORT?: string;
    PREVIEW_DIRECTORY?: string;
  }
}
