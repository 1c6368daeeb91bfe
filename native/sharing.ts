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

const writeSharedFile = async (
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> => {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, content, encoding);
  return `file://${path}`;
};

export const sharing: Sharing = {
  shareText: message => openShareSheet({message}),
  shareFiles: async files => {
    const urls = await Promise.all(
      files.map(({name, content}) => writeSharedFile(name, content, 'utf8')),
    );
    // Android offers `urls` only to apps that accept several files at once.
    const attachments = urls.length === 1 ? {url: urls[0]} : {urls};
    await openShareSheet({...attachments, type: files[0]?.mimeType});
  },
  shareViewImage: async (viewRef, message) => {
    // A `tmpfile` can land in Android's external cache, which the share provider does not serve.
    const image = await captureRef(viewRef, {format: 'png', result: 'base64'});
    const url = await writeSharedFile('cruise.png', image, 'base64');
    await openShareSheet({message, url, type: 'image/png'});
  },
  deleteSharedFiles: async () => {
    // unlink rejects a missing path.
    await mkdir(EXPORT_DIRECTORY);
    await unlink(EXPORT_DIRECTORY);
  },
};
