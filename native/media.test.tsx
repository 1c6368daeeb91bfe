import {fireEvent, render, screen} from '@testing-library/react-native';
import {mediaViews} from './media';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const {VideoPlayer, WebView} = mediaViews;

describe('VideoPlayer', () => {
  const renderPlayer = () => {
    const callbacks = {onProgress: jest.fn(), onError: jest.fn()};
    render(
      <VideoPlayer
        url="https://cameras.example/live"
        accessibilityLabel="Pier"
        {...callbacks}
      />,
    );
    return {...callbacks, video: screen.getByLabelText('Pier')};
  };

  test('reports progress only while it is not buffering', () => {
    const {video, onProgress} = renderPlayer();

    for (const isBuffering of [true, false]) {
      fireEvent(video, 'buffer', {isBuffering});
      fireEvent(video, 'progress', {currentTime: 1});
    }

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('reports the end of a stream as an error', () => {
    const {video, onError} = renderPlayer();

    fireEvent(video, 'end');

    expect(onError).toHaveBeenCalled();
  });
});

describe('WebView', () => {
  const renderWebView = () => {
    const callbacks = {onMessage: jest.fn(), onError: jest.fn()};
    render(
      <WebView
        source={{uri: 'https://cameras.example/'}}
        accessibilityLabel="Pier"
        {...callbacks}
      />,
    );
    return {...callbacks, view: screen.getByLabelText('Pier')};
  };

  test.each(['httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports %s as an error',
    eventName => {
      const {view, onError} = renderWebView();

      fireEvent(view, eventName, {nativeEvent: {}});

      expect(onError).toHaveBeenCalled();
    },
  );

  test('passes on the text of a message', () => {
    const {view, onMessage} = renderWebView();

    fireEvent(view, 'message', {nativeEvent: {data: 'frame'}});

    expect(onMessage).toHaveBeenCalledWith('frame');
  });

  test.each([
    ['https://cameras.example/player', true],
    ['about:blank', true],
    ['market://details?id=app', false],
  ])('a navigation to %s is allowed: %s', (url, isAllowed) => {
    const {view} = renderWebView();

    expect(view.props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
  });
});
