import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoFiles, PhotoLibrary} from '../services/photos';

// iOS moves this directory on each app update, so no path is ever stored.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

const getPath = (photoId: string) => `${PHOTO_DIRECTORY}/${photoId}.jpg`;
const getUri = (photoId: string) => `file://${getPath(photoId)}`;

const readAsBase64 = (content: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });

const moveIntoDirectory = async (photoId: string, sourcePath: string) => {
  await mkdir(PHOTO_DIRECTORY);
  await moveFile(sourcePath, getPath(photoId));
  return getUri(photoId);
};

export const photoLibrary: PhotoLibrary = {
  pickPhotos: async ({maxSide, maxCount}) => {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: 0.8,
      selectionLimit: maxCount,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}.`);
    }
    return assets.map(({uri, width, height}) => {
      if (!uri || !width || !height) {
        throw new Error('A picked asset has no uri, width or height.');
      }
      return {uri, width, height};
    });
  },
};

export const photoFiles: PhotoFiles = {
  listUris: async () => {
    await mkdir(PHOTO_DIRECTORY);
    const entries = await readDir(PHOTO_DIRECTORY);
    const photoIds = entries.map(({name}) => name.replace(/\.jpg$/, ''));
    return Object.fromEntries(photoIds.map(id => [id, getUri(id)]));
  },
  // The picker returns a temporary copy, never the library's original.
  savePickedPhoto: (photoId, sourceUri) =>
    moveIntoDirectory(photoId, decodeURI(sourceUri.replace(/^file:\/\//, ''))),
  saveBlob: async (photoId, content) => {
    // Written elsewhere first, so that a kill leaves no partial photo.
    const temporaryPath = `${TemporaryDirectoryPath}/${photoId}`;
    await writeFile(temporaryPath, await readAsBase64(content), 'base64');
    return moveIntoDirectory(photoId, temporaryPath);
  },
  createUploadBody: async photoId => {
    const body = new FormData();
    const file = {uri: getUri(photoId), name: 'photo.jpg', type: 'image/jpeg'};
    body.append('file', file as unknown as Blob);
    return body;
  },
  deleteFile: photoId => unlink(getPath(photoId)),
};
