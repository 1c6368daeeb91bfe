import {persistStore} from 'redux-persist';
import {api} from '../../api/generated';
import type {Services} from '../../services/services';
import {joinAccount} from '../../store/account';
import {selectAllChecklistItems} from '../../store/checklistItems';
import {selectChecklists} from '../../store/checklists';
import {selectCruises} from '../../store/cruises';
import {selectFavourites} from '../../store/favourites';
import {flushStore} from '../../store/persistence/flushStore';
import {selectAllPhotos} from '../../store/photos';
import {createAppStore, type RootState} from '../../store/store';
import {runSync} from '../../store/sync/runSync';
import {createMemoryStorage, createMemoryTokenStore} from '../fakes/storage';

type DeviceServices = Pick<Services, 'apiUrl' | 'storage' | 'tokenStore'>;

/** Loads the real store from `storage`, with no screens or background tasks. Pass a device's `services` to relaunch it. */
export const launchDevice = async ({
  apiUrl = '',
  storage = createMemoryStorage(),
  tokenStore = createMemoryTokenStore(),
}: Partial<DeviceServices> = {}) => {
  const services = {apiUrl, storage, tokenStore};
  const store = createAppStore(services as Services);
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return {
    ...store,
    services,
    flush: () => store.dispatch(flushStore()),
    sync: () => store.dispatch(runSync()),
  };
};

export type Device = Awaited<ReturnType<typeof launchDevice>>;

export const relaunchDevice = async (device: Device): Promise<Device> => {
  await device.flush();
  return launchDevice(device.services);
};

export const linkDevices = async (
  accountDevice: Device,
  joiningDevice: Device,
) => {
  const {code} = await accountDevice
    .dispatch(api.endpoints.createLinkCode.initiate(undefined, {track: false}))
    .unwrap();
  await joiningDevice.dispatch(joinAccount('link', code));
};

export const syncInOrder = async (...devices: Device[]) => {
  for (const device of devices) {
    await device.sync();
  }
};

/** Everything that the user sees of the synced tables. */
export const selectLogbook = (state: RootState) => ({
  cruises: selectCruises(state),
  lists: selectChecklists(state),
  items: selectAllChecklistItems(state),
  favourites: selectFavourites(state, 'ship'),
  photos: selectAllPhotos(state),
});
