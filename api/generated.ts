import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listPorts: build.query<ListPortsApiResponse, ListPortsApiArg>({
      query: () => ({url: `/ports`}),
    }),
    getPortCalls: build.query<GetPortCallsApiResponse, GetPortCallsApiArg>({
      query: queryArg => ({
        url: `/ports/${encodeURIComponent(String(queryArg.portId))}/calls`,
      }),
    }),
    listPortWebcams: build.query<
      ListPortWebcamsApiResponse,
      ListPortWebcamsApiArg
    >({
      query: queryArg => ({
        url: `/ports/${encodeURIComponent(String(queryArg.portId))}/webcams`,
      }),
    }),
    listShips: build.query<ListShipsApiResponse, ListShipsApiArg>({
      query: queryArg => ({
        url: `/ships`,
        params: {
          bbox: queryArg.bbox,
        },
      }),
    }),
    listShipChanges: build.query<
      ListShipChangesApiResponse,
      ListShipChangesApiArg
    >({
      query: queryArg => ({
        url: `/ships/changes`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    searchShips: build.query<SearchShipsApiResponse, SearchShipsApiArg>({
      query: queryArg => ({
        url: `/ships/search`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getShip: build.query<GetShipApiResponse, GetShipApiArg>({
      query: queryArg => ({
        url: `/ships/${encodeURIComponent(String(queryArg.shipId))}`,
      }),
    }),
    listShipCalls: build.query<ListShipCallsApiResponse, ListShipCallsApiArg>({
      query: queryArg => ({
        url: `/ships/${encodeURIComponent(String(queryArg.shipId))}/calls`,
      }),
    }),
    getShipTrack: build.query<GetShipTrackApiResponse, GetShipTrackApiArg>({
      query: queryArg => ({
        url: `/ships/${encodeURIComponent(String(queryArg.shipId))}/track`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    getWeather: build.query<GetWeatherApiResponse, GetWeatherApiArg>({
      query: queryArg => ({
        url: `/weather`,
        params: {
          lat: queryArg.lat,
          lon: queryArg.lon,
        },
      }),
    }),
    syncRows: build.mutation<SyncRowsApiResponse, SyncRowsApiArg>({
      query: queryArg => ({
        url: `/sync`,
        method: 'PUT',
        body: queryArg.syncRequest,
      }),
    }),
    getVoyage: build.query<GetVoyageApiResponse, GetVoyageApiArg>({
      query: queryArg => ({
        url: `/ships/${encodeURIComponent(String(queryArg.shipId))}/voyage`,
        params: {
          departDate: queryArg.departDate,
          returnDate: queryArg.returnDate,
          embarkPortId: queryArg.embarkPortId,
        },
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        method: 'PUT',
        body: queryArg.bodyUploadPhoto,
      }),
    }),
    downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
      }),
    }),
    createAccount: build.mutation<
      CreateAccountApiResponse,
      CreateAccountApiArg
    >({
      query: () => ({url: `/accounts`, method: 'POST'}),
    }),
    redeemLinkCode: build.mutation<
      RedeemLinkCodeApiResponse,
      RedeemLinkCodeApiArg
    >({
      query: queryArg => ({
        url: `/accounts/link`,
        method: 'POST',
        body: queryArg.codeAttempt,
      }),
    }),
    redeemRecoveryCode: build.mutation<
      RedeemRecoveryCodeApiResponse,
      RedeemRecoveryCodeApiArg
    >({
      query: queryArg => ({
        url: `/accounts/recover`,
        method: 'POST',
        body: queryArg.codeAttempt,
      }),
    }),
    createLinkCode: build.mutation<
      CreateLinkCodeApiResponse,
      CreateLinkCodeApiArg
    >({
      query: () => ({url: `/me/link-code`, method: 'POST'}),
    }),
    createRecoveryCode: build.mutation<
      CreateRecoveryCodeApiResponse,
      CreateRecoveryCodeApiArg
    >({
      query: () => ({url: `/me/recovery-code`, method: 'POST'}),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    listQuotes: build.query<ListQuotesApiResponse, ListQuotesApiArg>({
      query: () => ({url: `/quotes`}),
    }),
    submitQuote: build.mutation<SubmitQuoteApiResponse, SubmitQuoteApiArg>({
      query: queryArg => ({
        url: `/quotes`,
        method: 'POST',
        body: queryArg.quoteSubmission,
      }),
    }),
    retryQuote: build.mutation<RetryQuoteApiResponse, RetryQuoteApiArg>({
      query: queryArg => ({
        url: `/quotes/${encodeURIComponent(String(queryArg.quoteId))}/retry`,
        method: 'POST',
      }),
    }),
    recordUsageEvents: build.mutation<
      RecordUsageEventsApiResponse,
      RecordUsageEventsApiArg
    >({
      query: queryArg => ({
        url: `/usage-events`,
        method: 'POST',
        body: queryArg.usageEventBatch,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as api};
export type ListPortsApiResponse = /** status 200 Successful Response */ Port[];
export type ListPortsApiArg = void;
export type GetPortCallsApiResponse =
  /** status 200 Successful Response */ PortCalls;
export type GetPortCallsApiArg = {
  portId: string;
};
export type ListPortWebcamsApiResponse =
  /** status 200 Successful Response */ Webcam[];
export type ListPortWebcamsApiArg = {
  portId: string;
};
export type ListShipsApiResponse = /** status 200 Successful Response */ Ship[];
export type ListShipsApiArg = {
  /** west,south,east,north in degrees; west exceeds east across the antimeridian */
  bbox?: string;
};
export type ListShipChangesApiResponse =
  /** status 200 Successful Response */ ShipChanges;
export type ListShipChangesApiArg = {
  since?: string | null;
};
export type SearchShipsApiResponse =
  /** status 200 Successful Response */ Ship[];
export type SearchShipsApiArg = {
  q: string;
};
export type GetShipApiResponse = /** status 200 Successful Response */ Ship;
export type GetShipApiArg = {
  /** The IMO number. */
  shipId: string;
};
export type ListShipCallsApiResponse =
  /** status 200 Successful Response */ PortCall[];
export type ListShipCallsApiArg = {
  /** The IMO number. */
  shipId: string;
};
export type GetShipTrackApiResponse =
  /** status 200 Successful Response */ Track;
export type GetShipTrackApiArg = {
  /** The IMO number. */
  shipId: string;
  from?: string | null;
  to?: string | null;
};
export type GetWeatherApiResponse =
  /** status 200 Successful Response */ Weather;
export type GetWeatherApiArg = {
  lat: number;
  lon: number;
};
export type SyncRowsApiResponse =
  /** status 200 Successful Response */ SyncResponse;
export type SyncRowsApiArg = {
  syncRequest: SyncRequest;
};
export type GetVoyageApiResponse = /** status 200 Successful Response */ Voyage;
export type GetVoyageApiArg = {
  /** The IMO number. */
  shipId: string;
  departDate: string;
  returnDate: string;
  embarkPortId?: string | null;
};
export type UploadPhotoApiResponse = unknown;
export type UploadPhotoApiArg = {
  /** The id of a synced photo record. */
  photoId: string;
  bodyUploadPhoto: BodyUploadPhoto;
};
export type DownloadPhotoApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadPhotoApiArg = {
  /** The id of a synced photo record. */
  photoId: string;
};
export type CreateAccountApiResponse =
  /** status 201 Successful Response */ AccountCredentials;
export type CreateAccountApiArg = void;
export type RedeemLinkCodeApiResponse =
  /** status 200 Successful Response */ AccountCredentials;
export type RedeemLinkCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type RedeemRecoveryCodeApiResponse =
  /** status 200 Successful Response */ AccountCredentials;
export type RedeemRecoveryCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type CreateLinkCodeApiResponse =
  /** status 201 Successful Response */ LinkCode;
export type CreateLinkCodeApiArg = void;
export type CreateRecoveryCodeApiResponse =
  /** status 201 Successful Response */ RecoveryCode;
export type CreateRecoveryCodeApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListQuotesApiResponse =
  /** status 200 Successful Response */ Quote[];
export type ListQuotesApiArg = void;
export type SubmitQuoteApiResponse =
  /** status 200 Successful Response */ Quote;
export type SubmitQuoteApiArg = {
  quoteSubmission: QuoteSubmission;
};
export type RetryQuoteApiResponse = /** status 200 Successful Response */ Quote;
export type RetryQuoteApiArg = {
  quoteId: string;
};
export type RecordUsageEventsApiResponse = unknown;
export type RecordUsageEventsApiArg = {
  usageEventBatch: UsageEventBatch;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type Region =
  | 'caribbean'
  | 'bahamas-bermuda'
  | 'us-east-gulf'
  | 'canada-new-england'
  | 'alaska'
  | 'pacific-coast'
  | 'mexico-central-america'
  | 'south-america'
  | 'mediterranean'
  | 'western-europe'
  | 'british-isles'
  | 'northern-europe'
  | 'arctic'
  | 'africa'
  | 'middle-east'
  | 'asia'
  | 'australia-new-zealand'
  | 'pacific-islands'
  | 'antarctica';
export type Port = {
  /** The UN/LOCODE, else `X-<SLUG>` or `WPI-<number>`. */
  id: string;
  name: string;
  aliases: string[];
  country: string;
  countryCode: string;
  region: Region;
  lat: number;
  lon: number;
  timeZone: string;
  terminals: string[];
  /** 3 major hub, 2 regular, 1 occasional, 0 no known calls. */
  cruiseTier: number;
};
export type CallSource = 'observed' | 'schedule' | 'aisEta' | 'usualStay';
export type PortEvent = {
  portId: string;
  shipId: string;
  shipName: string;
  kind: 'arrival' | 'departure';
  time: string;
  actual: boolean;
  source: CallSource;
  /** The port an arrival comes from. */
  origin: string | null;
};
export type DockedShip = {
  shipId: string;
  shipName: string;
  passengerCapacity: number | null;
  /** The time of the ship's last position. */
  updatedAt: string;
  /** Null when the arrival was not observed. */
  since: string | null;
  /** The expected departure. */
  departure: PortEvent | null;
};
export type PortCalls = {
  docked: DockedShip[];
  /** The next 48 hours, soonest first. */
  expected: PortEvent[];
  /** Actual calls, newest first. */
  recent: PortEvent[];
};
export type ValidationError = {
  loc: (string | number)[];
  msg: string;
  type: string;
  input?: any;
  ctx?: object;
};
export type HttpValidationError = {
  detail?: ValidationError[] | string;
};
export type WebcamKind = 'hls' | 'image' | 'page';
export type Webcam = {
  id: string;
  portId: string;
  title: string;
  streamUrl: string;
  kind: WebcamKind;
  /** Seconds between reloads of an `image` webcam. */
  refreshSec: number;
};
export type ShipStatus = 'underway' | 'docked' | 'anchored' | 'unknown';
export type Ship = {
  /** The IMO number. */
  id: string;
  mmsi: string | null;
  name: string;
  line: string;
  lat: number | null;
  lon: number | null;
  speedKn: number | null;
  headingDeg: number | null;
  /** The port's name, else the crew's text. */
  destination: string | null;
  destinationPortId: string | null;
  eta: string | null;
  status: ShipStatus;
  updatedAt: string | null;
  /** The port that the ship is in now. */
  portId: string | null;
  buildYear: number | null;
  grossTonnage: number | null;
  passengerCapacity: number | null;
};
export type ShipChanges = {
  /** The `since` of the next request. */
  cursor: string;
  /** Whether `ships` is the whole catalog. */
  isComplete: boolean;
  ships: Ship[];
  /** Ships that only moved: id, lat, lon, speedKn, headingDeg, Unix seconds. */
  positions: [string, number, number, number | null, number | null, number][];
};
export type PortCall = {
  portId: string;
  portName: string;
  portTimeZone: string;
  shipId: string;
  kind: 'arrival' | 'departure';
  time: string;
  actual: boolean;
};
export type TrackPoint = {
  lat: number;
  lon: number;
  time: string;
};
export type Track = {
  points: TrackPoint[];
};
export type Weather = {
  /** Latitude of the grid cell's centre. */
  lat: number;
  lon: number;
  tempC: number;
  windKn: number;
  /** The direction that the wind blows from. */
  windDirDeg: number;
  waveM: number | null;
  observedAt: string;
  /** True when the upstream failed and this is the last reading. */
  isStale: boolean;
};
export type Checklist = {
  id: string;
  cruiseId: string | null;
  title: string;
  template: 'packing' | 'excursions' | 'blank';
  sortIndex: number;
};
export type ChecklistRecord = {
  kind: 'checklist';
  values: Checklist;
};
export type ChecklistItem = {
  id: string;
  listId: string;
  text: string;
  done: boolean;
  sortIndex: number;
};
export type ChecklistItemRecord = {
  kind: 'checklistItem';
  values: ChecklistItem;
};
export type Cruise = {
  id: string;
  shipId: string | null;
  shipName: string;
  line: string | null;
  departDate: string;
  returnDate: string;
  embarkPortId: string | null;
  destinations: string[];
  cabin: string | null;
  memories: string;
  welcomeSent: boolean;
};
export type CruiseRecord = {
  kind: 'cruise';
  values: Cruise;
};
export type Favourite = {
  id: string;
  kind: 'ship' | 'port';
  refId: string;
  sortIndex: number;
  createdAt: string;
};
export type FavouriteRecord = {
  kind: 'favourite';
  values: Favourite;
};
export type Photo = {
  id: string;
  cruiseId: string;
  sortIndex: number;
  width: number;
  height: number;
};
export type PhotoRecord = {
  kind: 'photo';
  values: Photo;
};
export type SyncRow = {
  record:
    | ({
        kind: 'checklist';
      } & ChecklistRecord)
    | ({
        kind: 'checklistItem';
      } & ChecklistItemRecord)
    | ({
        kind: 'cruise';
      } & CruiseRecord)
    | ({
        kind: 'favourite';
      } & FavouriteRecord)
    | ({
        kind: 'photo';
      } & PhotoRecord);
  isDeleted: boolean;
  /** The latest timestamp of any field */
  timestamp: number;
};
export type SyncRejection = {
  changeIndex: number;
  detail: string;
};
export type SyncResponse = {
  userId: string;
  cursor: number;
  hasMore: boolean;
  /** The request's cursor is ahead of the account, as after a restored backup */
  isCursorUnknown: boolean;
  serverTimestamp: number;
  /** One page of rows after the request's cursor, and each accepted change's row */
  rows: SyncRow[];
  rejections: SyncRejection[];
};
export type SyncRequest = {
  /** The previous response's cursor, or 0 */
  cursor: number;
  changes: {
    record:
      | ({
          kind: 'checklist';
        } & ChecklistRecord)
      | ({
          kind: 'checklistItem';
        } & ChecklistItemRecord)
      | ({
          kind: 'cruise';
        } & CruiseRecord)
      | ({
          kind: 'favourite';
        } & FavouriteRecord)
      | ({
          kind: 'photo';
        } & PhotoRecord);
    isDeleted: boolean;
    /** The edit time of each changed field, `isDeleted` included */
    timestamps: {
      [key: string]: number;
    };
  }[];
};
export type VoyageStop = {
  portId: string;
  portName: string;
  portTimeZone: string;
  lat: number;
  lon: number;
  /** Null at the port of embarkation. */
  arrivedAt: string | null;
  /** Null at the final port, or if not observed. */
  departedAt: string | null;
};
export type Voyage = {
  /** Simplified; latitude, longitude. */
  route: [number, number][];
  /** Along the whole track. Null without a track. */
  distanceNm: number | null;
  /** Part of the track is missing: the distance is a minimum. */
  hasGaps: boolean;
  stops: VoyageStop[];
};
export type BodyUploadPhoto = {
  file: Blob;
};
export type AccountCredentials = {
  token: string;
  userId: string;
};
export type CodeAttempt = {
  code: string;
  /** The token of the account that the device leaves */
  previousToken?: string | null;
};
export type LinkCode = {
  code: string;
  expiresAt: string;
};
export type RecoveryCode = {
  code: string;
};
export type Budget = 'low' | 'mid' | 'high' | 'luxury';
export type QuoteStatus = 'queued' | 'sent' | 'failed';
export type Quote = {
  /** Chosen by the client. Repeating an id creates nothing. */
  id: string;
  name: string;
  email: string;
  region: Region;
  month: string;
  travellers: number;
  budget: Budget;
  notes: string;
  status: QuoteStatus;
  createdAt: string;
};
export type QuoteSubmission = {
  /** Chosen by the client. Repeating an id creates nothing. */
  id: string;
  name: string;
  email: string;
  region: Region;
  month: string;
  travellers: number;
  budget: Budget;
  notes: string;
};
export type UsageEventName =
  | 'app_opened'
  | 'cruise_added'
  | 'checklist_added'
  | 'favourite_toggled'
  | 'quote_requested';
export type UsageEventBatch = {
  names: UsageEventName[];
};
export type Health = {
  /** The age of the newest stored AIS position, or null if there is none */
  feedAgeSeconds: number | null;
};
export const {
  useListPortsQuery,
  useGetPortCallsQuery,
  useListPortWebcamsQuery,
  useListShipsQuery,
  useListShipChangesQuery,
  useSearchShipsQuery,
  useGetShipQuery,
  useListShipCallsQuery,
  useGetShipTrackQuery,
  useGetWeatherQuery,
  useSyncRowsMutation,
  useGetVoyageQuery,
  useUploadPhotoMutation,
  useDownloadPhotoQuery,
  useCreateAccountMutation,
  useRedeemLinkCodeMutation,
  useRedeemRecoveryCodeMutation,
  useCreateLinkCodeMutation,
  useCreateRecoveryCodeMutation,
  useDeleteAccountMutation,
  useListQuotesQuery,
  useSubmitQuoteMutation,
  useRetryQuoteMutation,
  useRecordUsageEventsMutation,
  useGetHealthQuery,
} = injectedRtkApi;
