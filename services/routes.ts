import type {Webcam} from '../api/generated';

type NoParams = Record<string, never>;

/** The props that each screen is opened with. */
export interface RouteParams {
  Paywall: NoParams;

  Home: NoParams;
  Map: NoParams;
  Ports: NoParams;
  MyCruises: NoParams;
  More: NoParams;

  Search: NoParams;
  /** `shipId` is null for a typed name. */
  ShipPicker: {
    onSelect: (ship: {
      shipId: string | null;
      shipName: string;
      line: string | null;
    }) => void;
  };
  ShipDetail: {shipId: string};

  PortDetail: {portId: string};
  Webcam: {webcam: Webcam};
  PortPicker: {title: string; onSelect: (portId: string) => void};

  Favourites: NoParams;
  LinkDevice: NoParams;
  RecoveryCode: NoParams;

  /** Edits `cruiseId`, or creates a cruise that starts with the ship `shipId`. */
  CruiseEditor: {cruiseId?: string; shipId?: string};
  Checklists: NoParams;
  Checklist: {listId: string};

  CruiseDetail: {cruiseId: string};
  PhotoViewer: {cruiseId: string; index: number};
  ShareCruise: {cruiseId: string};
  Statistics: NoParams;
  Units: NoParams;

  WidgetSettings: NoParams;

  QuoteRequest: NoParams;
  About: NoParams;
  Licences: NoParams;
  PrivacyPolicy: NoParams;
  Terms: NoParams;
}

export type RouteName = keyof RouteParams;
export type TabName = 'Home' | 'Map' | 'Ports' | 'MyCruises' | 'More';

/** A route name with its params, which may be left out when none is required. */
export type RouteArguments<Name extends RouteName = RouteName> = {
  [Key in Name]: NoParams extends RouteParams[Key]
    ? [name: Key, params?: RouteParams[Key]]
    : [name: Key, params: RouteParams[Key]];
}[Name];
