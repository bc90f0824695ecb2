export interface Browser {
  /** Opens `url` in the system's browser, or in the app that has registered it. */
  openUrl(url: string): Promise<void>;
}
