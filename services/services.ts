import type {Billing} from './billing';
import type {CrashReporter} from './crashReporter';
import type {DatePicker} from './datePicker';
import type {DeepLinks} from './deepLinks';
import type {Device, Haptics, NetworkMonitor} from './device';
import type {Dialogs} from './dialogs';
import type {GradientView} from './gradient';
import type {LocationProvider} from './location';
import type {MapRenderer} from './map';
import type {MediaViews} from './media';
import type {Navigator} from './navigator';
import type {PhotoFiles, PhotoLibrary} from './photos';
import type {PushSender} from './pushSender';
import type {Sharing} from './sharing';
import type {KeyValueStorage, TokenStore} from './storage';
import type {WidgetStore} from './widgetStore';

/** Everything that only a phone provides. An entry point passes these to `startApp`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporter;
  billing: Billing;
  deepLinks: DeepLinks;
  DatePicker: DatePicker;
  device: Device;
  dialogs: Dialogs;
  Gradient: GradientView;
  haptics: Haptics;
  location: LocationProvider;
  map: MapRenderer;
  media: MediaViews;
  navigator: Navigator;
  networkMonitor: NetworkMonitor;
  photoFiles: PhotoFiles;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  pushSender: PushSender;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  widgetStore: WidgetStore;
}
