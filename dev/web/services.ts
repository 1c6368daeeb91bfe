import {version} from '../../package.json';
import type {Navigator} from '../../services/navigator';
import type {Services} from '../../services/services';
import {createFakeDeepLinks} from '../../test/fakes/deepLinks';
import {previewBilling} from './billing';
import {CssGradient} from './CssGradient';
import {dialogs} from './dialogs';
import {browserLocation} from './location';
import {canvasMap} from './map';
import {mediaViews} from './media';
import {networkMonitor} from './networkMonitor';
import {photoFiles, photoLibrary} from './photos';
import {PreviewDatePicker} from './PreviewDatePicker';
import {recorders} from './recorders';
import {sharing} from './sharing';
import {storage, tokenStore} from './storage';

export const createPreviewServices = (navigator: Navigator): Services => ({
  // vite.config.mts proxies this path to the server.
  apiUrl: `${window.location.origin}/api`,
  crashReporter: {start: () => {}},
  billing: previewBilling,
  deepLinks: createFakeDeepLinks(),
  DatePicker: PreviewDatePicker,
  device: {
    getAppVersion: () => version,
    getFontScale: () => Number(sessionStorage.getItem('fontScale') ?? 1),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getLocaleUnits: () =>
      window.navigator.language === 'en-US'
        ? {temperature: 'fahrenheit', length: 'feet', clock: '12h'}
        : {temperature: 'celsius', length: 'metres', clock: '24h'},
  },
  dialogs,
  Gradient: CssGradient,
  haptics: {playImpact: () => {}},
  location: browserLocation,
  map: canvasMap,
  media: mediaViews,
  navigator,
  networkMonitor,
  photoFiles,
  photoLibrary,
  sharing,
  pushSender: recorders.pushSender,
  storage,
  tokenStore,
  widgetStore: recorders.widgetStore,
});
