import type {Services} from '../services/services';

/** Far longer than other requests get: a photo on ship Wi-Fi can take minutes. */
const TRANSFER_TIMEOUT_MS = 180_000;
const INVALID_IMAGE_STATUSES = [413, 422];
const QUOTA_EXCEEDED_STATUS = 409;

export type UploadResult = 'uploaded' | 'invalid' | 'overQuota' | 'failed';

const requestPhoto = async (
  {apiUrl, tokenStore}: Services,
  photoId: string,
  request: {method: string; body?: FormData},
): Promise<Response> => {
  const headers = {Authorization: `Bearer ${await tokenStore.getToken()}`};
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    return await fetch(`${apiUrl}/photos/${photoId}`, {
      ...request,
      headers,
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
};

/** Rejects when the server is unreachable. */
export const uploadPhoto = async (
  services: Services,
  photoId: string,
): Promise<UploadResult> => {
  const body = await services.photoFiles.createUploadBody(photoId);
  const {status} = await requestPhoto(services, photoId, {method: 'PUT', body});
  // Only 204 is the API's answer; a Wi-Fi login page answers 200.
  if (status === 204) {
    return 'uploaded';
  }
  if (status === QUOTA_EXCEEDED_STATUS) {
    return 'overQuota';
  }
  return INVALID_IMAGE_STATUSES.includes(status) ? 'invalid' : 'failed';
};

/** Resolves with the saved file's URI, or null when the reply is no photo. Rejects when the server is unreachable. */
export const downloadPhoto = async (
  services: Services,
  photoId: string,
): Promise<string | null> => {
  const response = await requestPhoto(services, photoId, {method: 'GET'});
  return response.ok && response.headers.get('Content-Type') === 'image/jpeg'
    ? services.photoFiles.saveBlob(photoId, await response.blob())
    : null;
};
