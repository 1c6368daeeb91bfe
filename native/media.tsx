import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {WebView as NativeWebView} from 'react-native-webview';
import type {
  MediaViews,
  VideoPlayerProps,
  WebViewProps,
} from '../services/media';

const VideoPlayer = ({
  url,
  accessibilityLabel,
  onProgress,
  onError,
}: VideoPlayerProps) => {
  // A live stream's window keeps sliding, and so reports progress, while it buffers.
  const isBufferingRef = useRef(false);
  return (
    <Video
      source={{uri: url, type: 'm3u8'}}
      accessibilityLabel={accessibilityLabel}
      style={styles.fill}
      resizeMode="contain"
      muted
      // Both leave the user's music playing.
      mixWithOthers="mix"
      disableFocus
      progressUpdateInterval={1000}
      onBuffer={({isBuffering}) => {
        isBufferingRef.current = isBuffering;
      }}
      onProgress={() => {
        if (!isBufferingRef.current) {
          onProgress();
        }
      }}
      onError={() => onError()}
      onEnd={() => onError()}
    />
  );
};

const WEB_URL_PATTERN = /^(https?|about):/i;

const WebView = ({
  source,
  accessibilityLabel,
  onLoad,
  onError,
  onMessage,
}: WebViewProps) => (
  <NativeWebView
    source={source}
    accessibilityLabel={accessibilityLabel}
    style={styles.webView}
    // The library opens a URL outside the whitelist in another app, which a camera's page must not cause.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={({url}) => WEB_URL_PATTERN.test(url)}
    onOpenWindow={() => {}}
    incognito
    allowsInlineMediaPlayback
    allowsFullscreenVideo
    mediaPlaybackRequiresUserAction={false}
    onLoad={() => onLoad?.()}
    onError={() => onError()}
    onHttpError={() => onError()}
    onContentProcessDidTerminate={() => onError()}
    onRenderProcessGone={() => onError()}
    onMessage={({nativeEvent}) => onMessage?.(nativeEvent.data)}
  />
);

export const mediaViews: MediaViews = {VideoPlayer, WebView};

const styles = StyleSheet.create({
  fill: {flex: 1},
  webView: {flex: 1, backgroundColor: 'black'},
});
