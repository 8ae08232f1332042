export interface AppConfig {
  /** Origin of the API without a trailing slash, such as `https://ezwa.example`. */
  serverUrl: string;
  appVersion: string;
}
