import {launchDevice, type Device} from './device';

/** Syncs, and relaunches as if the app was killed before it saved the table `unsavedKey`. */
export const syncThenKill = async (device: Device, unsavedKey: string) => {
  await device.flush();
  const {storage} = device.services;
  const {setMany, removeMany} = storage;
  const isSaved = (key: string) => key.split(':')[1] !== unsavedKey;
  storage.setMany = async entries =>
    Object.keys(entries).every(isSaved) ? setMany(entries) : undefined;
  storage.removeMany = keys => removeMany(keys.filter(isSaved));
  await device.sync();
  await device.flush();
  Object.assign(storage, {setMany, removeMany});
  return launchDevice(device.services);
};
