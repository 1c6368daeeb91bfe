import {createRecordingPushSender} from '../../dev/recordingPushSender';
import type {Navigator} from '../../services/navigator';
import type {Services} from '../../services/services';
import {createFakeBilling} from './billing';
import {createFakeDeepLinks} from './deepLinks';
import {createFakeDialogs} from './dialogs';
import {FakeDatePicker} from './FakeDatePicker';
import {createFakeLocation} from './location';
import {createFakeMap} from './map';
import {fakeMediaViews} from './media';
import {createFakeNetworkMonitor} from './networkMonitor';
import {createFakePhotoLibrary, createMemoryPhotoFiles} from './photos';
import {createRecordingSharing} from './sharing';
import {createMemoryStorage, createMemoryTokenStore} from './storage';
import {createMemoryWidgetStore} from './widgetStore';

/** `navigator` may be left out when no screen is mounted. */
export const createFakeServices = (
  apiUrl: string,
  navigator = {} as Navigator,
) =>
  ({
    apiUrl,
    crashReporter: {start: () => {}},
    billing: createFakeBilling(),
    deepLinks: createFakeDeepLinks(),
    DatePicker: FakeDatePicker,
    device: {
      getAppVersion: () => '1.0.0',
      getFontScale: () => 1,
      getTimeZone: (): string => 'UTC',
      getLocaleUnits: (): ReturnType<Services['device']['getLocaleUnits']> => ({
        temperature: 'celsius',
        length: 'metres',
        clock: '24h',
      }),
    },
    dialogs: createFakeDialogs(),
    Gradient: () => null,
    haptics: {playImpact: () => {}},
    location: createFakeLocation(),
    map: createFakeMap(),
    media: fakeMediaViews,
    navigator,
    networkMonitor: createFakeNetworkMonitor(),
    pushSender: createRecordingPushSender(),
    photoFiles: createMemoryPhotoFiles(),
    photoLibrary: createFakePhotoLibrary(),
    sharing: createRecordingSharing(),
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    widgetStore: createMemoryWidgetStore(),
  }) satisfies Services;

export type FakeServices = ReturnType<typeof createFakeServices>;
