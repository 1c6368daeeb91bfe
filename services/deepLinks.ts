/** wakeline:// URLs, which taps on widgets and notifications open. */
export interface DeepLinks {
  /** The URL that launched the app, or on Android the current activity. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports URLs that arrive while the app runs. iOS also reports the launch URL here. */
  subscribe(onUrl: (url: string) => void): () => void;
}
