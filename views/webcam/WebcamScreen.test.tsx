import {act, fireEvent} from '@testing-library/react-native';
import type {WebcamKind} from '../../api/generated';
import {appBackgrounded} from '../../store/lifecycle';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {createWebcam} from '../../test/stub-api/ports';
import {createStillImagePage, FRAME_MESSAGE} from './stillImagePage';

const openWebcam = async (kind: WebcamKind) => {
  const app = await launchApp();
  await app.openScreen('Webcam', {webcam: createWebcam({kind})});
  const testId = kind === 'hls' ? 'video-player' : 'web-view';
  return {...app, player: await getVisibleScreen().findByTestId(testId)};
};

test.each(['hls', 'image', 'page'] as const)(
  'a failing %s webcam is offline',
  async kind => {
    const {player} = await openWebcam(kind);

    fireEvent(player, 'error');

    expect(getVisibleScreen().getByText('Camera offline')).toBeTruthy();
  },
);

test('Retry starts the player again', async () => {
  const {player} = await openWebcam('hls');
  fireEvent(player, 'error');

  fireEvent.press(getVisibleScreen().getByText('Retry'));

  expect(getVisibleScreen().getByTestId('video-player')).toBeTruthy();
});

test('the first frame ends the spinner', async () => {
  const {player} = await openWebcam('image');
  getVisibleScreen().getByLabelText('Connecting to the camera');

  fireEvent(player, 'message', FRAME_MESSAGE);

  expect(
    getVisibleScreen().queryByLabelText('Connecting to the camera'),
  ).toBeNull();
});

test('the stream stops while the app is in the background', async () => {
  const {store} = await openWebcam('hls');

  await act(async () => store.dispatch(appBackgrounded()));

  expect(getVisibleScreen().queryByTestId('video-player')).toBeNull();
});

test('an image address cannot end the page’s script', () => {
  const html = createStillImagePage('https://a.example/</script><b>', 60);

  expect(html.match(/<\/script>/g)).toHaveLength(1);
});
