import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {joinedAccount} from '../../test/stub-api/accountReplies';

let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  app = await launchApp();
  await app.openScreen('RecoveryCode');
});

const pressText = (text: string) =>
  act(async () => {
    fireEvent.press(getVisibleScreen().getByText(text));
  });

test('shows a new code after confirmation', async () => {
  await pressText('Create a recovery code');

  await act(async () => app.services.dialogs.pressButton('Create'));

  expect(
    await getVisibleScreen().findByText('4F7K-2M9Q XD3B-8HNW 6TCV-5RJZ'),
  ).toBeTruthy();
});

test('cancelling keeps the previous code', async () => {
  await pressText('Create a recovery code');

  await act(async () => app.services.dialogs.pressButton('Cancel'));

  expect(app.api.getRequests('POST /me/recovery-code')).toEqual([]);
});

test('a code pasted with its line breaks joins the account', async () => {
  await pressText('Enter a code');
  const field = getVisibleScreen().getByLabelText('Recovery code');
  await act(async () =>
    fireEvent.changeText(field, '4F7K-2M9Q\nXD3B-8HNW\n6TCV-5RJZ'),
  );

  await pressText('Restore my data');

  await waitFor(async () =>
    expect(await app.services.tokenStore.getToken()).toBe(joinedAccount.token),
  );
});
