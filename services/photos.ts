export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** Opens the system picker, and returns copies downscaled to `maxSide` pixels. Empty if cancelled. */
  pickPhotos(options: {
    maxSide: number;
    maxCount: number;
  }): Promise<PickedPhoto[]>;
}

/** The app's own copy of each photo, by photo id. The save functions return the copy's URI. */
export interface PhotoFiles {
  listUris(): Promise<Record<string, string>>;
  savePickedPhoto(photoId: string, sourceUri: string): Promise<string>;
  saveBlob(photoId: string, content: Blob): Promise<string>;
  /** Returns a multipart body with the photo as its `file` field. */
  createUploadBody(photoId: string): Promise<FormData>;
  deleteFile(photoId: string): Promise<void>;
}
