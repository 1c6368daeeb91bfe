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

test('files are shared by URL under their own names', async () => {
  await sharing.shareFiles([
    {name: 'a.csv', mimeType: 'text/csv', content: ''},
  ]);

  expect(getSharedOptions()).toMatchObject({
    urls: ['file:///caches/exports/a.csv'],
    type: 'text/csv',
  });
});

test.each(['/shots/a.png', 'file:///shots/a.png'])(
  'the snapshot at %s is shared by URL',
  async path => {
    jest.mocked(captureRef).mockResolvedValue(path);

    await sharing.shareViewImage({current: null}, 'Ahoy');

    expect(getSharedOptions()?.url).toBe('file:///shots/a.png');
  },
);
