import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The URI of each photo that has a file on this device. Read from the disk at launch. */
export const photoFilesSlice = createSlice({
  name: 'photoFiles',
  initialState: {} as Record<string, string>,
  reducers: {
    photoFilesSaved: (
      uris,
      {payload}: PayloadAction<Record<string, string>>,
    ) => ({
      ...uris,
      ...payload,
    }),
    photoFileDeleted: (uris, {payload: photoId}: PayloadAction<string>) => {
      delete uris[photoId];
    },
  },
  selectors: {
    selectPhotoUri: (uris, photoId: string): string | undefined =>
      uris[photoId],
    selectPhotoUris: uris => uris,
  },
});

export const {photoFilesSaved, photoFileDeleted} = photoFilesSlice.actions;
export const {selectPhotoUri, selectPhotoUris} = photoFilesSlice.selectors;
