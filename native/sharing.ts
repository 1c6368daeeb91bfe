import {
  CachesDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share, {type ShareOptions} from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {Sharing} from '../services/sharing';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const openShareSheet = async (options: ShareOptions): Promise<void> => {
  await Share.open({...options, failOnCancel: false});
};

export const sharing: Sharing = {
  shareText: message => openShareSheet({message}),
  shareFiles: async files => {
    await mkdir(EXPORT_DIRECTORY);
    const urls = await Promise.all(
      files.map(async ({name, content}) => {
        const path = `${EXPORT_DIRECTORY}/${name}`;
        await writeFile(path, content, 'utf8');
        return `file://${path}`;
      }),
    );
    await openShareSheet({urls, type: files[0]?.mimeType});
  },
  shareViewImage: async (viewRef, message) => {
    const path = await captureRef(viewRef, {format: 'png', result: 'tmpfile'});
    // iOS returns a bare path and Android a URL.
    const url = `file://${path.replace(/^file:\/\//, '')}`;
    await openShareSheet({message, url, type: 'image/png'});
  },
  deleteSharedFiles: async () => {
    // unlink rejects a missing path.
    await mkdir(EXPORT_DIRECTORY);
    await unlink(EXPORT_DIRECTORY);
  },
};
