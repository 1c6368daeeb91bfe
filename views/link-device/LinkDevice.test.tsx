import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {joinedAccount} from '../../test/stub-api/accountReplies';
import {RawReply, type Replies} from '../../test/stub-api/server';

const openLinkDevice = async (replies?: Replies) => {
  const app = await launchApp({replies});
  await app.openScreen('LinkDevice');
  return app;
};

const pressText = (text: string) =>
  act(async () => fireEvent.press(getVisibleScreen().getByText(text)));

const enterCode = async (code: string) => {
  await pressText('Enter a code');
  await act(async () =>
    fireEvent.changeText(getVisibleScreen().getByLabelText('Link code'), code),
  );
  await pressText('Link this device');
};

afterEach(() => jest.restoreAllMocks());

test('shows a code on request', async () => {
  await openLinkDevice();

  await pressText('Get a link code');

  expect(await getVisibleScreen().findByText('7K2M-9QXD')).toBeTruthy();
});

test('says that the code expired after 10 minutes', async () => {
  await openLinkDevice();
  await pressText('Get a link code');
  await getVisibleScreen().findByText('7K2M-9QXD');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * 60_000);

  expect(
    await getVisibleScreen().findByText('That code has expired'),
  ).toBeTruthy();
});

test('offline, says that a code needs a connection', async () => {
  const {setOffline} = await openLinkDevice();
  await setOffline(true);

  await pressText('Get a link code');

  expect(
    await getVisibleScreen().findByText(/Connect to the internet/),
  ).toBeTruthy();
});

test('a valid code makes the device sync with the other account', async () => {
  const {api} = await openLinkDevice();

  await enterCode('7k2m 9qxd');

  await waitFor(() =>
    expect(api.getRequests('PUT /sync').at(-1)?.headers.authorization).toBe(
      `Bearer ${joinedAccount.token}`,
    ),
  );
});

test('a code of the wrong length is not sent', async () => {
  const {api} = await openLinkDevice();

  await enterCode('7K2M');

  expect(await getVisibleScreen().findByText(/has 8 letters/)).toBeTruthy();
  expect(api.getRequests('POST /accounts/link')).toEqual([]);
});

test.each([
  [404, /wrong, used or expired/],
  [429, /too many tries/],
  [503, /server isn’t answering/],
])('status %d is explained', async (status, expectedText) => {
  await openLinkDevice({'POST /accounts/link': new RawReply(status)});

  await enterCode('7K2M-9QXD');

  expect(await getVisibleScreen().findByText(expectedText)).toBeTruthy();
});
