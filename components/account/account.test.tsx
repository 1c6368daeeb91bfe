import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {selectCruises} from '../../store/cruises';
import {runSync} from '../../store/sync/runSync';
import {createMemoryTokenStore} from '../../test/fakes/storage';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';
import {acceptChanges} from '../../test/stub-api/accountReplies';
import {RawReply, type RecordedRequest} from '../../test/stub-api/server';
import {addCruise} from '../../test/sync/rows';

let app: Awaited<ReturnType<typeof launchApp>>;

const findText = (text: string | RegExp) => getVisibleScreen().findByText(text);
const countCruises = () => selectCruises(app.store.getState()).length;
const addPastCruise = () =>
  act(async () =>
    addCruise(app.store, {departDate: '2019-07-03', returnDate: '2019-07-10'}),
  );
const pressDeleteAll = () =>
  act(async () => {
    fireEvent.press(getVisibleScreen().getByText('Delete all my data'));
  });
const pressDialogButton = (label: string) =>
  act(async () => app.services.dialogs.pressButton(label));
const waitForDialog = (title: string) =>
  waitFor(() =>
    expect(app.services.dialogs.getOpenDialog()?.title).toBe(title),
  );

beforeEach(async () => {
  app = await launchApp();
  await pressTab('More');
  await addPastCruise();
  await findText('Everything is synced');
});
afterEach(() => jest.restoreAllMocks());

describe('the sync state', () => {
  test('counts the changes that wait for a connection', async () => {
    await app.setOffline(true);

    await addPastCruise();

    expect(await findText('1 change waiting to sync')).toBeTruthy();
  });

  test('says when the server is unavailable', async () => {
    app.api.replies['PUT /sync'] = new RawReply(503);

    await addPastCruise();

    expect(await findText('Can’t sync right now')).toBeTruthy();
  });

  test('says when the phone cannot save an edit', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest
      .spyOn(app.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full.'));

    await addPastCruise();

    expect(await findText(/Couldn’t save on this phone/)).toBeTruthy();
  });
});

describe('Delete all my data', () => {
  test('deletes the account on the server', async () => {
    await pressDeleteAll();

    await pressDialogButton('Delete everything');

    await findText('All your data was deleted');
    expect(app.api.getRequests('DELETE /me')).toHaveLength(1);
  });

  test('deletes the rows on the phone', async () => {
    await pressDeleteAll();

    await pressDialogButton('Delete everything');

    await findText('All your data was deleted');
    expect(countCruises()).toBe(0);
  });

  test('deletes nothing when cancelled', async () => {
    await pressDeleteAll();

    await pressDialogButton('Cancel');

    expect(app.api.getRequests('DELETE /me')).toEqual([]);
  });

  test('offline, asks for a connection and deletes nothing', async () => {
    await app.setOffline(true);

    await pressDeleteAll();

    await waitForDialog('You need a connection');
    expect(countCruises()).toBe(1);
  });

  test('deletes nothing when a Wi-Fi login page answers', async () => {
    app.api.replies['DELETE /me'] = new RawReply(200, '<html>Log in</html>');
    await pressDeleteAll();

    await pressDialogButton('Delete everything');

    await waitForDialog('You need a connection');
    expect(countCruises()).toBe(1);
  });
});

describe('an account that is gone', () => {
  test('is replaced without a question when the phone has no data', async () => {
    const replies = {
      'PUT /sync': (request: RecordedRequest) =>
        request.headers.authorization === 'Bearer deleted-token'
          ? new RawReply(401)
          : acceptChanges(request),
    };
    const tokenStore = createMemoryTokenStore();
    await tokenStore.setToken('deleted-token');

    await launchApp({replies, services: {tokenStore}});

    await waitFor(async () =>
      expect(await tokenStore.getToken()).toBe('stub-token'),
    );
  });

  test.each([
    ['Keep it', 1],
    ['Erase it', 0],
  ])(
    '"%s" continues in a new account with %d cruises',
    async (label, expectedCount) => {
      app.api.replies['PUT /sync'] = new RawReply(401);
      await act(() => app.store.dispatch(runSync()));
      await waitForDialog('Your data was deleted from the server');
      app.api.replies['PUT /sync'] = acceptChanges;

      await pressDialogButton(label);

      await waitFor(() =>
        expect(app.api.getRequests('POST /accounts')).toHaveLength(2),
      );
      expect(countCruises()).toBe(expectedCount);
    },
  );
});
