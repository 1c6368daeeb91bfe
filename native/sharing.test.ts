import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

const getSharedOptions = () => jest.mocked(Share.open).mock.lastCall?.[0];

test('cancelling the share sheet is no failure', async () => {
  await sharing.shareText('Ahoy');

  expect(getSharedOptions()).toEqual({message: 'Ahoy', failOnCancel: false});
});

const createFile = (name: string) => ({
  name,
  mimeType: 'text/csv',
  content: '',
});

test('several files are shared by URL under their own names', async () => {
  await sharing.shareFiles([createFile('a.csv'), createFile('b.csv')]);

  expect(getSharedOptions()).toMatchObject({
    urls: ['file:///caches/exports/a.csv', 'file:///caches/exports/b.csv'],
    type: 'text/csv',
  });
});

test('one file is shared as a single URL', async () => {
  await sharing.shareFiles([createFile('a.csv')]);

  expect(getSharedOptions()?.url).toBe('file:///caches/exports/a.csv');
});

test('a snapshot is shared from the directory that the share provider serves', async () => {
  jest.mocked(captureRef).mockResolvedValue('cG5n');

  await sharing.shareViewImage({current: null}, 'Ahoy');

  const path = '/caches/exports/cruise.png';
  expect(writeFile).toHaveBeenLastCalledWith(path, 'cG5n', 'base64');
  expect(getSharedOptions()?.url).toBe(`file://${path}`);
});
