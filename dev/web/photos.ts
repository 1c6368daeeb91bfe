import type {
  PhotoFiles,
  PhotoLibrary,
  PickedPhoto,
} from '../../services/photos';

const openCache = () => caches.open('photos');

const readBlob = async (photoId: string): Promise<Blob> =>
  (await (await openCache()).match(`/${photoId}`))!.blob();

const saveBlob = async (photoId: string, content: Blob): Promise<string> => {
  await (await openCache()).put(`/${photoId}`, new Response(content));
  return URL.createObjectURL(content);
};

const downscalePhoto = async (
  file: File,
  maxSide: number,
): Promise<PickedPhoto> => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
  const content = await canvas.convertToBlob({type: 'image/jpeg'});
  return {uri: URL.createObjectURL(content), width, height};
};

const chooseFiles = (): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: 'image/*', multiple: true});
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });

export const photoLibrary: PhotoLibrary = {
  pickPhotos: async ({maxSide, maxCount}) => {
    const files = (await chooseFiles()).slice(0, maxCount);
    return Promise.all(files.map(file => downscalePhoto(file, maxSide)));
  },
};

export const photoFiles: PhotoFiles = {
  listUris: async () => {
    const uris: Record<string, string> = {};
    for (const {url} of await (await openCache()).keys()) {
      const photoId = new URL(url).pathname.slice(1);
      uris[photoId] = URL.createObjectURL(await readBlob(photoId));
    }
    return uris;
  },
  savePickedPhoto: async (photoId, sourceUri) =>
    saveBlob(photoId, await (await fetch(sourceUri)).blob()),
  saveBlob,
  createUploadBody: async photoId => {
    const body = new FormData();
    body.append('file', await readBlob(photoId));
    return body;
  },
  deleteFile: async photoId => {
    await (await openCache()).delete(`/${photoId}`);
  },
};
