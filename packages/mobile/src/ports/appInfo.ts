// Facts about the installed build and the device's regional settings.

export interface AppInfo {
  /** Such as "1.0.0". */
  version: string;
  buildNumber: string;
  /** A BCP 47 tag, such as "de-DE". */
  locale: string;
}
