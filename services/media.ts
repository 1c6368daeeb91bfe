import type {ComponentType} from 'react';

export interface VideoPlayerProps {
  /** An HLS playlist. It plays at once, muted, and fills the parent. */
  url: string;
  accessibilityLabel: string;
  /** Called repeatedly while the picture advances, and not while it is buffering. */
  onProgress: () => void;
  /** The stream failed or ended. */
  onError: () => void;
}

export interface WebViewProps {
  source: {uri: string} | {html: string};
  accessibilityLabel: string;
  onLoad?: () => void;
  /** The document failed to load, or its process ended. */
  onError: () => void;
  /** Receives the text of `window.ReactNativeWebView.postMessage(text)`. */
  onMessage?: (text: string) => void;
}

export interface MediaViews {
  VideoPlayer: ComponentType<VideoPlayerProps>;
  WebView: ComponentType<WebViewProps>;
}
