import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {joinAccount} from '../../store/account';
import {deleteCruise} from '../../store/deleteCruise';
import {addPhoto, selectAllPhotos} from '../../store/photos';
import {addPhotosFromLibrary} from '../../store/photoTransfers';
import {selectUploadResult} from '../../store/photoUploads';
import {runSync} from '../../store/sync/runSync';
import {userDataErased} from '../../store/userData';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {acceptChanges} from '../../test/stub-api/accountReplies';
import {
  RawReply,
  type RecordedRequest,
  type Replies,
} from '../../test/stub-api/server';
import {addCruise} from '../../test/sync/rows';

const ACCEPTED = {'PUT /photos/*': new RawReply(204, '')};
const LOGIN_PAGE = new RawReply(200, '<html>Log in</html>', 'text/html');
const REMOTE_PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

const launchWithPhoto = async (replies: Replies, isOffline = false) => {
  const app = await launchApp({replies, isOffline});
  const cruiseId = await act(async () => addCruise(app.store));
  await act(() => app.store.dispatch(addPhotosFromLibrary(cruiseId)));
  const photoId = selectAllPhotos(app.store.getState())[0]!.id;
  const waitForResult = (expected: string) =>
    waitFor(() =>
      expect(selectUploadResult(app.store.getState(), photoId)).toBe(expected),
    );
  return {...app, cruiseId, photoId, waitForResult};
};

const launchWithRemotePhoto = async (reply: RawReply) => {
  const app = await launchApp({replies: {'GET /photos/*': reply}});
  await act(async () => {
    const cruiseId = addCruise(app.store);
    app.store.dispatch(
      addPhoto({id: REMOTE_PHOTO_ID, cruiseId, width: 8, height: 6}),
    );
  });
  return app;
};

test('a photo picked offline shows at once', async () => {
  const {store, openScreen} = await launchApp({isOffline: true});
  const cruiseId = await act(async () => addCruise(store));
  await openScreen('CruiseDetail', {cruiseId});

  fireEvent.press(getVisibleScreen().getByText('Add photo'));

  expect(
    await getVisibleScreen().findByTestId('photo-image'),
  ).toBeOnTheScreen();
});

test('a photo picked offline is uploaded on reconnection', async () => {
  const {setOffline, waitForResult} = await launchWithPhoto(ACCEPTED, true);

  await setOffline(false);

  await waitForResult('uploaded');
});

test('a photo picked offline is uploaded after a relaunch', async () => {
  const {services, photoId} = await launchWithPhoto(ACCEPTED, true);
  const {storage, photoFiles} = services;

  const {api} = await launchApp({
    replies: ACCEPTED,
    services: {storage, photoFiles},
  });

  await waitFor(() =>
    expect(api.getRequests(`PUT /photos/${photoId}`)).toHaveLength(1),
  );
});

test('an upload that a Wi-Fi login page answered is retried', async () => {
  const {api, waitForResult} = await launchWithPhoto({
    'PUT /photos/*': LOGIN_PAGE,
  });
  await waitForResult('failed');

  Object.assign(api.replies, ACCEPTED);

  await waitForResult('uploaded');
});

describe('an uploaded photo is uploaded again', () => {
  const launchWithUploadedPhoto = async () => {
    const app = await launchWithPhoto(ACCEPTED);
    await app.waitForResult('uploaded');
    const waitForSecondUpload = () =>
      waitFor(() =>
        expect(app.api.getRequests(`PUT /photos/${app.photoId}`)).toHaveLength(
          2,
        ),
      );
    return {...app, waitForSecondUpload};
  };

  test('after the device joins another account', async () => {
    const {store, waitForSecondUpload} = await launchWithUploadedPhoto();

    await act(() => store.dispatch(joinAccount('link', '7K2M9QXD')));

    await waitForSecondUpload();
  });

  test('after the server was restored from a backup', async () => {
    const {api, store, waitForSecondUpload} = await launchWithUploadedPhoto();
    api.replies['PUT /sync'] = (request: RecordedRequest) => {
      api.replies['PUT /sync'] = acceptChanges;
      return {...acceptChanges(request), isCursorUnknown: true};
    };

    await act(() => store.dispatch(runSync()));

    await waitForSecondUpload();
  });
});

test('the viewer says when the account’s storage is full', async () => {
  const {openScreen, cruiseId} = await launchWithPhoto({
    'PUT /photos/*': new RawReply(409),
  });

  await openScreen('PhotoViewer', {cruiseId, index: 0});

  expect(
    await getVisibleScreen().findByText(/photo storage is full/),
  ).toBeOnTheScreen();
});

test('another device’s photo is downloaded', async () => {
  const {services} = await launchWithRemotePhoto(
    new RawReply(200, 'JPEG', 'image/jpeg'),
  );

  await waitFor(async () =>
    expect(await services.photoFiles.listUris()).toHaveProperty(
      REMOTE_PHOTO_ID,
    ),
  );
});

test('a Wi-Fi login page is not saved as a photo', async () => {
  const {api, services} = await launchWithRemotePhoto(LOGIN_PAGE);

  await waitFor(() =>
    expect(
      api.getRequests(`GET /photos/${REMOTE_PHOTO_ID}`).length,
    ).toBeGreaterThan(1),
  );

  expect(await services.photoFiles.listUris()).toEqual({});
});

test('deleting a photo in the viewer deletes its file', async () => {
  const {services, openScreen, cruiseId} = await launchWithPhoto({}, true);
  await openScreen('PhotoViewer', {cruiseId, index: 0});

  fireEvent.press(getVisibleScreen().getByLabelText('Delete photo'));
  await act(async () => services.dialogs.pressButton('Delete'));

  expect(await services.photoFiles.listUris()).toEqual({});
});

test('deleting the cruise deletes its photo files', async () => {
  const {store, services, cruiseId} = await launchWithPhoto({}, true);

  await act(async () =>
    store.dispatch(deleteCruise({id: cruiseId, keepLists: false})),
  );

  expect(await services.photoFiles.listUris()).toEqual({});
});

test('erasing all data deletes the photo files', async () => {
  const {store, services} = await launchWithPhoto({}, true);

  await act(async () => store.dispatch(userDataErased()));

  expect(await services.photoFiles.listUris()).toEqual({});
});
