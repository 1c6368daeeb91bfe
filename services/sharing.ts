import type {RefObject} from 'react';
import type {View} from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Each call also resolves when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFiles(files: TextFile[]): Promise<void>;
  shareViewImage(viewRef: RefObject<View | null>, text: string): Promise<void>;
  /** Deletes the copies that `shareFiles` left for the receiving app. */
  deleteSharedFiles(): Promise<void>;
}
