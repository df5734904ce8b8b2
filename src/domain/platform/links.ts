/** URLs that the user opens from outside the app's screens. */
export interface LinkSource {
  /** The URL that launched the app's window, if any. */
  getInitialUrl(): Promise<string | undefined>;
  /** Reports each URL that is opened while the process runs. */
  subscribe(onUrl: (url: string) => void): void;
}
