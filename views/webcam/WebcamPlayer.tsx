import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Webcam} from '../../api/generated';
import {useServices} from '../../services/useServices';
import {useTheme} from '../../theme/useTheme';
import {messages} from './messages';
import {createStillImagePage, FRAME_MESSAGE} from './stillImagePage';
import {useStallTimeout} from './useStallTimeout';

interface Props {
  webcam: Webcam;
  /** The camera failed or stalled. */
  onFailure: () => void;
}

export const WebcamPlayer = ({webcam, onFailure}: Props) => {
  const {kind, streamUrl, refreshSec, title} = webcam;
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {VideoPlayer, WebView} = useServices().media;
  const frameIntervalMs = {hls: 0, image: refreshSec * 1000, page: null}[kind];
  const {hasFrame, reportFrame} = useStallTimeout(frameIntervalMs, onFailure);
  const source = useMemo(
    () =>
      kind === 'image'
        ? {html: createStillImagePage(streamUrl, refreshSec)}
        : {uri: streamUrl},
    [kind, refreshSec, streamUrl],
  );
  const sharedProps = {accessibilityLabel: title, onError: onFailure};

  return (
    <View style={styles.player}>
      {kind === 'hls' && (
        <VideoPlayer
          {...sharedProps}
          url={streamUrl}
          onProgress={reportFrame}
        />
      )}
      {kind === 'image' && (
        <WebView
          {...sharedProps}
          source={source}
          onMessage={text =>
            text === FRAME_MESSAGE ? reportFrame() : onFailure()
          }
        />
      )}
      {kind === 'page' && (
        <WebView {...sharedProps} source={source} onLoad={reportFrame} />
      )}
      {!hasFrame && (
        <ActivityIndicator
          role="progressbar"
          accessibilityLabel={formatMessage(messages.connecting)}
          size="large"
          color={colors.onImage}
          style={styles.spinner}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: {flex: 1},
  spinner: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
