import type {TextFile} from '../../services/sharing';

export const createRecordingSharing = () => {
  const texts: string[] = [];
  const files: TextFile[] = [];
  return {
    texts,
    files,
    shareText: async (text: string) => {
      texts.push(text);
    },
    shareViewImage: async (_viewRef: unknown, text: string) => {
      texts.push(text);
    },
    shareFiles: async (sharedFiles: TextFile[]) => {
      files.push(...sharedFiles);
    },
    deleteSharedFiles: async () => {
      files.length = 0;
    },
  };
};
