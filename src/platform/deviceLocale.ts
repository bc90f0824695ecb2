export interface DeviceLocale {
  /** Returns the phone's preferred language as a BCP 47 tag, such as `de-DE`. */
  getLanguageTag(): string;
}
