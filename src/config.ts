/** Settings that an entry point passes to the app. */
export interface AppConfig {
  /** Origin of the API server, without the `/v1` prefix or a trailing slash. */
  apiUrl: string;
  /** Where crash reports go. Without it, none is sent. */
  sentryDsn?: string;
}
