import {v4 as createUuid} from 'uuid';
import {downloadPhoto, uploadPhoto} from '../api/photoTransfer';
import {photoFileDeleted, photoFilesSaved, selectPhotoUri} from './photoFiles';
import {addPhoto, selectAllPhotos, selectSyncedPhotoIds} from './photos';
import {photoUploadFinished, selectUploadResult} from './photoUploads';
import type {AppThunk, RootState} from './store';

const MAX_PHOTO_SIDE = 2048;
const MAX_PHOTOS_PER_PICK = 20;

/** Opens the photo library, and adds the chosen photos to the cruise. Needs no connection. */
export const addPhotosFromLibrary =
  (cruiseId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    const pickedPhotos = await services.photoLibrary.pickPhotos({
      maxSide: MAX_PHOTO_SIDE,
      maxCount: MAX_PHOTOS_PER_PICK,
    });
    for (const {uri, width, height} of pickedPhotos) {
      const id = createUuid();
      const savedUri = await services.photoFiles.savePickedPhoto(id, uri);
      dispatch(photoFilesSaved({[id]: savedUri}));
      dispatch(addPhoto({id, cruiseId, width, height}));
    }
  };

export const deletePhotoFile =
  (photoId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    if (selectPhotoUri(getState(), photoId)) {
      dispatch(photoFileDeleted(photoId));
      await services.photoFiles.deleteFile(photoId);
    }
  };

const hasPhotoRecord = (state: RootState, photoId: string): boolean =>
  selectAllPhotos(state).some(({id}) => id === photoId);

const needsTransfer = (state: RootState, photoId: string): boolean => {
  const result = selectUploadResult(state, photoId);
  return !selectPhotoUri(state, photoId) || !result || result === 'failed';
};

const transferPhoto =
  (photoId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const {userId} = getState().photos;
    if (selectPhotoUri(getState(), photoId)) {
      const result = await uploadPhoto(services, photoId);
      dispatch(photoUploadFinished({photoId, userId, result}));
      return;
    }
    const uri = await downloadPhoto(services, photoId);
    if (uri) {
      dispatch(photoFilesSaved({[photoId]: uri}));
      dispatch(photoUploadFinished({photoId, userId, result: 'uploaded'}));
    }
    if (!hasPhotoRecord(getState(), photoId)) {
      await dispatch(deletePhotoFile(photoId));
    }
  };

/**
 * Uploads this device's photos and downloads the other devices', one at a time.
 * Resolves with whether a retry is needed, and rejects when the server is unreachable.
 */
export const transferPhotos =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const listPendingIds = () =>
      selectSyncedPhotoIds(getState()).filter(id =>
        needsTransfer(getState(), id),
      );
    for (const photoId of listPendingIds()) {
      if (hasPhotoRecord(getState(), photoId)) {
        await dispatch(transferPhoto(photoId));
      }
    }
    return listPendingIds().length > 0;
  };
