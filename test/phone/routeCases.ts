import type {RouteName, RouteParams} from '../../services/routes';
import {toggleFavourite} from '../../store/favourites';
import {addPhoto} from '../../store/photos';
import type {AppStore} from '../../store/store';
import {createWebcam, stubPorts} from '../stub-api/ports';
import {createShip, getMinutesAgo} from '../stub-api/ships';
import {addChecklist, addCruise} from '../sync/rows';

const ship = createShip();
const port = stubPorts.cozumel;

const getDateFromToday = (dayCount: number) =>
  getMinutesAgo(-dayCount * 24 * 60).slice(0, 10);

/** Gives the screens content to render: a past and a future cruise, a list, a photo and favourites. */
export const addUserData = (store: AppStore) => {
  const fields = {
    shipId: ship.id,
    shipName: ship.name,
    line: ship.line,
    embarkPortId: stubPorts.miami.id,
    destinations: [port.id],
  };
  addCruise(store, {
    ...fields,
    departDate: getDateFromToday(30),
    returnDate: getDateFromToday(37),
  });
  const cruiseId = addCruise(store, {
    ...fields,
    departDate: '2023-07-10',
    returnDate: '2023-07-12',
  });
  const {listId} = addChecklist(store, ['Passport'], cruiseId);
  store.dispatch(addPhoto({id: 'photo', cruiseId, width: 4, height: 3}));
  store.dispatch(toggleFavourite({kind: 'ship', refId: ship.id}));
  store.dispatch(toggleFavourite({kind: 'port', refId: port.id}));
  return {cruiseId, listId};
};

type RowIds = ReturnType<typeof addUserData>;

interface RouteCase<Name extends RouteName> {
  /** A text that the screen shows once its content has loaded. */
  expectedText: string | RegExp;
  getParams?: (ids: RowIds) => RouteParams[Name];
}

const getCruiseParams = ({cruiseId}: RowIds) => ({cruiseId});

export const routeCases: {[Name in RouteName]: RouteCase<Name>} = {
  Paywall: {expectedText: 'Yearly'},
  Home: {expectedText: 'Carnival Celebration'},
  Map: {expectedText: 'Near me'},
  Ports: {expectedText: 'Kuşadası'},
  MyCruises: {expectedText: 'Past'},
  More: {expectedText: 'Appearance'},
  Search: {expectedText: /3 cruise ships/},
  ShipPicker: {
    expectedText: /3 cruise ships/,
    getParams: () => ({onSelect: jest.fn()}),
  },
  ShipDetail: {
    expectedText: /Open-Meteo/,
    getParams: () => ({shipId: ship.id}),
  },
  PortDetail: {
    expectedText: /Open-Meteo/,
    getParams: () => ({portId: port.id}),
  },
  Webcam: {
    expectedText: 'Cruise pier',
    getParams: () => ({webcam: createWebcam({})}),
  },
  PortPicker: {
    expectedText: 'Kuşadası',
    getParams: () => ({title: 'Port', onSelect: jest.fn()}),
  },
  Favourites: {expectedText: ship.name},
  LinkDevice: {expectedText: 'Link another device'},
  RecoveryCode: {expectedText: 'Recovery code'},
  CruiseEditor: {expectedText: '10 Jul 2023', getParams: getCruiseParams},
  Checklists: {expectedText: 'Packing'},
  Checklist: {expectedText: 'Passport', getParams: ({listId}) => ({listId})},
  CruiseDetail: {expectedText: '1,372', getParams: getCruiseParams},
  PhotoViewer: {
    expectedText: '1 of 1',
    getParams: ({cruiseId}) => ({cruiseId, index: 0}),
  },
  ShareCruise: {expectedText: /1,372/, getParams: getCruiseParams},
  Statistics: {expectedText: 'Mexico'},
  Units: {expectedText: 'Temperature'},
  WidgetSettings: {expectedText: 'Ocean'},
  QuoteRequest: {expectedText: 'Travellers'},
  About: {expectedText: /^Version/},
  Licences: {expectedText: 'MIT'},
  PrivacyPolicy: {expectedText: /location/},
  Terms: {expectedText: /subscription/},
};
