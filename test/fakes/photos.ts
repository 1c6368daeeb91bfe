import type {PhotoFiles, PickedPhoto} from '../../services/photos';

export const createFakePhotoLibrary = () => ({
  pickPhotos: async (): Promise<PickedPhoto[]> => [
    {uri: 'file:/picked.jpg', width: 800, height: 600},
  ],
});

export const createMemoryPhotoFiles = (): PhotoFiles => {
  const uris: Record<string, string> = {};
  const saveFile = async (photoId: string) =>
    (uris[photoId] = `file:/photos/${photoId}.jpg`);
  return {
    listUris: async () => ({...uris}),
    savePickedPhoto: saveFile,
    saveBlob: saveFile,
    createUploadBody: async photoId => {
      const body = new FormData();
      body.append('file', photoId);
      return body;
    },
    deleteFile: async photoId => {
      delete uris[photoId];
    },
  };
};
