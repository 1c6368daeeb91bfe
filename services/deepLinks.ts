/** wakeline:// URLs, which taps on widgets and notifications open. */
export interface DeepLinks {
  /** Reports the URL that launched the app, then each later one. A URL can repeat. */
  subscribe(onUrl: (url: string) => void): void;
}
