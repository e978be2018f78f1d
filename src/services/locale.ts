export interface Locale {
  /** The device's languages, most preferred first, in the course's own codes. */
  languageCodes(): string[];
}
