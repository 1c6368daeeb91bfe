import type {ComponentType} from 'react';
import type {ScreenOptions} from '../services/navigator';
import type {RouteName, RouteParams} from '../services/routes';
import {About} from '../views/about/About';
import {Checklist} from '../views/checklist/Checklist';
import {Checklists} from '../views/checklists/Checklists';
import {CruiseDetail} from '../views/cruise-detail/CruiseDetail';
import {CruiseEditor} from '../views/cruise-editor/CruiseEditor';
import {Favourites} from '../views/favourites/Favourites';
import {Home} from '../views/home/Home';
import {PrivacyPolicy} from '../views/legal/PrivacyPolicy';
import {Terms} from '../views/legal/Terms';
import {Licences} from '../views/licences/Licences';
import {LinkDevice} from '../views/link-device/LinkDevice';
import {MapScreen} from '../views/map/MapScreen';
import {More} from '../views/more/More';
import {MyCruises} from '../views/my-cruises/MyCruises';
import {Paywall} from '../views/paywall/Paywall';
import {PhotoViewer} from '../views/photo-viewer/PhotoViewer';
import {PortDetail} from '../views/port-detail/PortDetail';
import {PortPicker} from '../views/port-picker/PortPicker';
import {Ports} from '../views/ports/Ports';
import {QuoteRequest} from '../views/quote-request/QuoteRequest';
import {RecoveryCode} from '../views/recovery-code/RecoveryCode';
import {Search} from '../views/search/Search';
import {ShipPicker} from '../views/search/ShipPicker';
import {ShareCruise} from '../views/share-cruise/ShareCruise';
import {ShipDetail} from '../views/ship-detail/ShipDetail';
import {Statistics} from '../views/statistics/Statistics';
import {Units} from '../views/units/Units';
import {WebcamScreen} from '../views/webcam/WebcamScreen';
import {WidgetSettings} from '../views/widget-settings/WidgetSettings';

interface Route<Params> extends ScreenOptions {
  /** A getter, so that Metro's inline requires load the screen on first use. */
  getComponent: () => ComponentType<Params>;
}

const ROOT: ScreenOptions = {presentation: 'root', hasTopBar: false};
const PUSHED: ScreenOptions = {presentation: 'push', hasTopBar: true};
const MODAL: ScreenOptions = {presentation: 'modal', hasTopBar: true};

export const routes: {[Name in RouteName]: Route<RouteParams[Name]>} = {
  Paywall: {...ROOT, hasDarkHeader: true, getComponent: () => Paywall},

  Home: {...ROOT, getComponent: () => Home},
  Map: {...ROOT, getComponent: () => MapScreen},
  Ports: {...ROOT, getComponent: () => Ports},
  MyCruises: {...ROOT, getComponent: () => MyCruises},
  More: {...ROOT, getComponent: () => More},

  Search: {...PUSHED, hasTopBar: false, getComponent: () => Search},
  ShipPicker: {...MODAL, getComponent: () => ShipPicker},
  ShipDetail: {...PUSHED, getComponent: () => ShipDetail},

  PortDetail: {...PUSHED, getComponent: () => PortDetail},
  Webcam: {
    ...MODAL,
    hasTopBar: false,
    hasDarkHeader: true,
    allowsLandscape: true,
    getComponent: () => WebcamScreen,
  },
  PortPicker: {...MODAL, getComponent: () => PortPicker},

  Favourites: {...PUSHED, getComponent: () => Favourites},
  LinkDevice: {...PUSHED, getComponent: () => LinkDevice},
  RecoveryCode: {...PUSHED, getComponent: () => RecoveryCode},

  CruiseEditor: {...MODAL, getComponent: () => CruiseEditor},
  Checklists: {...PUSHED, getComponent: () => Checklists},
  Checklist: {...PUSHED, getComponent: () => Checklist},

  CruiseDetail: {...PUSHED, getComponent: () => CruiseDetail},
  PhotoViewer: {
    ...MODAL,
    hasTopBar: false,
    hasDarkHeader: true,
    getComponent: () => PhotoViewer,
  },
  ShareCruise: {...MODAL, getComponent: () => ShareCruise},
  Statistics: {...PUSHED, getComponent: () => Statistics},
  Units: {...PUSHED, getComponent: () => Units},

  WidgetSettings: {...PUSHED, getComponent: () => WidgetSettings},

  QuoteRequest: {...PUSHED, getComponent: () => QuoteRequest},
  About: {...PUSHED, getComponent: () => About},
  Licences: {...PUSHED, getComponent: () => Licences},
  PrivacyPolicy: {...MODAL, getComponent: () => PrivacyPolicy},
  Terms: {...MODAL, getComponent: () => Terms},
};
