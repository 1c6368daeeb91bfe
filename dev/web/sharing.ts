import type {Sharing, TextFile} from '../../services/sharing';
import {dialogs} from './dialogs';

const showSharedText = async (title: string, message: string) => {
  await dialogs.showDialog({
    title,
    message,
    buttons: [{choice: 'close', label: 'Close', style: 'cancel'}],
  });
};

const downloadFile = ({name, mimeType, content}: TextFile) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = name;
  link.click();
};

export const sharing: Sharing = {
  shareText: text => showSharedText('Share', text),
  shareFiles: async files => files.forEach(downloadFile),
  shareViewImage: (_viewRef, text) => showSharedText('Share image', text),
  deleteSharedFiles: async () => {},
};
