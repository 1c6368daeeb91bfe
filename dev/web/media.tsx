import {useEffect, useEffectEvent, useRef} from 'react';
import type {
  MediaViews,
  VideoPlayerProps,
  WebViewProps,
} from '../../services/media';

const FILL_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};
const MESSAGE_BRIDGE =
  '<script>window.ReactNativeWebView = {postMessage: text => parent.postMessage(text, "*")}</script>';

const VideoPlayer = ({
  url,
  accessibilityLabel,
  onProgress,
  onError,
}: VideoPlayerProps) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const player = import('hls.js').then(({default: Hls}) => {
      const hls = new Hls();
      hls.on(Hls.Events.ERROR, (_event, {fatal}) => fatal && reportError());
      hls.loadSource(url);
      if (videoRef.current) {
        hls.attachMedia(videoRef.current);
      }
      return hls;
    });
    return () => {
      player.then(hls => hls.destroy());
    };
  }, [url]);
  return (
    <video
      ref={videoRef}
      aria-label={accessibilityLabel}
      style={FILL_STYLE}
      autoPlay
      muted
      onTimeUpdate={onProgress}
      onEnded={onError}
    />
  );
};

const WebView = ({
  source,
  accessibilityLabel,
  onLoad,
  onError,
  onMessage,
}: WebViewProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const uri = 'uri' in source ? source.uri : undefined;
  const reportError = useEffectEvent(onError);
  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) {
      onMessage?.(String(event.data));
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  useEffect(() => {
    // An iframe reports no failure, but a request for its address does.
    if (uri) {
      fetch(uri, {mode: 'no-cors'}).catch(() => reportError());
    }
  }, [uri]);
  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      style={FILL_STYLE}
      sandbox={uri ? 'allow-scripts allow-same-origin' : 'allow-scripts'}
      allow="autoplay"
      src={uri}
      srcDoc={
        'html' in source
          ? source.html.replace('<head>', `<head>${MESSAGE_BRIDGE}`)
          : undefined
      }
      onLoad={onLoad}
    />
  );
};

export const mediaViews: MediaViews = {VideoPlayer, WebView};
