import {moveFile, readDir} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoFiles, photoLibrary} from './photos';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
}));

const pickPhotos = () => photoLibrary.pickPhotos({maxSide: 2048, maxCount: 5});

test('a cancelled picker gives no photos', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await pickPhotos()).toEqual([]);
});

test('the picker’s error code becomes a rejection', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'permission'});

  await expect(pickPhotos()).rejects.toThrow('permission');
});

test('a picked photo moves into the app’s storage', async () => {
  await photoFiles.savePickedPhoto('id', 'file:///cache/a%20b.jpg');

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/a b.jpg',
    '/documents/photos/id.jpg',
  );
});

test('stored files are listed by photo id', async () => {
  jest.mocked(readDir).mockResolvedValue([{name: 'id.jpg'}] as never);

  expect(Object.keys(await photoFiles.listUris())).toEqual(['id']);
});
