/** The settings that an entry point passes to `App`. */
export interface AppConfig {
  /** The API's base address without a trailing slash, such as https://api.example.com. */
  apiUrl: string;
}
