import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {UploadResult} from '../api/photoTransfer';
import {photoFileDeleted} from './photoFiles';
import {syncResponseReceived} from './sync/applyResponse';
import {userDataErased} from './userData';

interface PhotoUploadsState {
  /** The account that `results` belong to. */
  userId: string | null;
  results: Record<string, UploadResult>;
}

const initialUploads: PhotoUploadsState = {userId: null, results: {}};

/** A cache: if it is lost, the photos are uploaded again. */
export const photoUploadsSlice = createSlice({
  name: 'photoUploads',
  initialState: initialUploads,
  reducers: {
    photoUploadFinished: (
      state,
      {
        payload,
      }: PayloadAction<{
        photoId: string;
        userId: string | null;
        result: UploadResult;
      }>,
    ) => {
      if (state.userId !== payload.userId) {
        state.userId = payload.userId;
        state.results = {};
      }
      state.results[payload.photoId] = payload.result;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(photoFileDeleted, (state, {payload: photoId}) => {
        // A deletion frees space, so the photos that were over the quota are tried again.
        for (const [id, result] of Object.entries(state.results)) {
          if (id === photoId || result === 'overQuota') {
            delete state.results[id];
          }
        }
      })
      .addCase(syncResponseReceived, (state, {payload}) =>
        // A server that was restored from a backup has also lost the newer files.
        payload.response.isCursorUnknown ? initialUploads : state,
      )
      .addCase(userDataErased, () => initialUploads),
});

export const {photoUploadFinished} = photoUploadsSlice.actions;

/** The result of the photo's latest upload to the current account. */
export const selectUploadResult = (
  state: {photoUploads: PhotoUploadsState; photos: {userId: string | null}},
  photoId: string,
): UploadResult | undefined =>
  state.photoUploads.userId === state.photos.userId
    ? state.photoUploads.results[photoId]
    : undefined;
