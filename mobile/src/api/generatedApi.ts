import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/geocode`,
        params: {
          q: queryArg.q,
          lat: queryArg.lat,
          lon: queryArg.lon,
        },
      }),
    }),
    listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
      query: () => ({ url: `/regions` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    listFavourites: build.mutation<
      ListFavouritesApiResponse,
      ListFavouritesApiArg
    >({
      query: (queryArg) => ({
        url: `/favourites`,
        method: 'GET',
        params: {
          cursor: queryArg,
        },
      }),
    }),
    listRecordings: build.mutation<
      ListRecordingsApiResponse,
      ListRecordingsApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings`,
        method: 'GET',
        params: {
          cursor: queryArg,
        },
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    signInNative: build.mutation<SignInNativeApiResponse, SignInNativeApiArg>({
      query: (queryArg) => ({
        url: `/auth/native`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    refreshTokens: build.mutation<
      RefreshTokensApiResponse,
      RefreshTokensApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    matchTrace: build.mutation<MatchTraceApiResponse, MatchTraceApiArg>({
      query: (queryArg) => ({
        url: `/routes/match`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    findDirectPath: build.mutation<
      FindDirectPathApiResponse,
      FindDirectPathApiArg
    >({
      query: (queryArg) => ({
        url: `/routes/direct`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    getPreferences: build.mutation<
      GetPreferencesApiResponse,
      GetPreferencesApiArg
    >({
      query: () => ({ url: `/me/preferences`, method: 'GET' }),
    }),
    putPreferences: build.mutation<
      PutPreferencesApiResponse,
      PutPreferencesApiArg
    >({
      query: (queryArg) => ({
        url: `/me/preferences`,
        method: 'PUT',
        body: queryArg,
      }),
    }),
    submitReceipt: build.mutation<
      SubmitReceiptApiResponse,
      SubmitReceiptApiArg
    >({
      query: (queryArg) => ({
        url: `/me/subscription`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    generateRoute: build.mutation<
      GenerateRouteApiResponse,
      GenerateRouteApiArg
    >({
      query: (queryArg) => ({
        url: `/routes/generate`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    buildBackdrop: build.mutation<
      BuildBackdropApiResponse,
      BuildBackdropApiArg
    >({
      query: (queryArg) => ({
        url: `/routes/backdrop`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    findReturnPath: build.mutation<
      FindReturnPathApiResponse,
      FindReturnPathApiArg
    >({
      query: (queryArg) => ({
        url: `/routes/return-path`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    buildOfflineMap: build.mutation<
      BuildOfflineMapApiResponse,
      BuildOfflineMapApiArg
    >({
      query: (queryArg) => ({
        url: `/routes/offline-map`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    putFavourite: build.mutation<PutFavouriteApiResponse, PutFavouriteApiArg>({
      query: (queryArg) => ({
        url: `/favourites/${queryArg.id}`,
        method: 'PUT',
        body: queryArg.favouriteInput,
      }),
    }),
    deleteFavourite: build.mutation<
      DeleteFavouriteApiResponse,
      DeleteFavouriteApiArg
    >({
      query: (queryArg) => ({
        url: `/favourites/${queryArg.id}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    getRecording: build.mutation<GetRecordingApiResponse, GetRecordingApiArg>({
      query: (queryArg) => ({ url: `/recordings/${queryArg}`, method: 'GET' }),
    }),
    putRecording: build.mutation<PutRecordingApiResponse, PutRecordingApiArg>({
      query: (queryArg) => ({
        url: `/recordings/${queryArg.id}`,
        method: 'PUT',
        body: queryArg.recordingInput,
      }),
    }),
    deleteRecording: build.mutation<
      DeleteRecordingApiResponse,
      DeleteRecordingApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${queryArg.id}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    findDeletedAccounts: build.mutation<
      FindDeletedAccountsApiResponse,
      FindDeletedAccountsApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/deleted-accounts`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    preparePurchase: build.mutation<
      PreparePurchaseApiResponse,
      PreparePurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/me/subscription/prepare`,
        method: 'POST',
        body: queryArg,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as wendApi };
export type GetMeApiResponse = /** status 200 Successful response */ User;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful response */ Health;
export type GetHealthApiArg = void;
export type SearchPlacesApiResponse =
  /** status 200 Successful response */ PlaceList;
export type SearchPlacesApiArg = {
  q: string;
  lat?: number | null;
  lon?: number | null;
};
export type ListRegionsApiResponse =
  /** status 200 Successful response */ RegionList;
export type ListRegionsApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = CodeRequest;
export type ListFavouritesApiResponse =
  /** status 200 Successful response */ FavouritePage;
export type ListFavouritesApiArg = string | undefined;
export type ListRecordingsApiResponse =
  /** status 200 Successful response */ RecordingPage;
export type ListRecordingsApiArg = string | undefined;
export type VerifyCodeApiResponse =
  /** status 200 Successful response */ SessionTokens;
export type VerifyCodeApiArg = CodeVerification;
export type SignInNativeApiResponse =
  /** status 200 Successful response */ SessionTokens;
export type SignInNativeApiArg = NativeSignInRequest;
export type RefreshTokensApiResponse =
  /** status 200 Successful response */ SessionTokens;
export type RefreshTokensApiArg = RefreshRequest;
export type MatchTraceApiResponse =
  /** status 200 Successful response */ WalkingPath;
export type MatchTraceApiArg = MatchRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = RefreshRequest;
export type FindDirectPathApiResponse =
  /** status 200 Successful response */ WalkingPath;
export type FindDirectPathApiArg = DirectPathRequest;
export type GetPreferencesApiResponse =
  /** status 200 Successful response */ Preferences;
export type GetPreferencesApiArg = void;
export type PutPreferencesApiResponse =
  /** status 200 Successful response */ Preferences;
export type PutPreferencesApiArg = PreferencesInput;
export type SubmitReceiptApiResponse =
  /** status 200 Successful response */ User;
export type SubmitReceiptApiArg = ReceiptSubmission;
export type GenerateRouteApiResponse =
  /** status 200 Successful response */ Route;
export type GenerateRouteApiArg = GenerateRouteRequest;
export type BuildBackdropApiResponse =
  /** status 200 Successful response */ Backdrop;
export type BuildBackdropApiArg = BackdropRequest;
export type FindReturnPathApiResponse =
  /** status 200 Successful response */ WalkingPath;
export type FindReturnPathApiArg = ReturnPathRequest;
export type BuildOfflineMapApiResponse =
  /** status 200 Successful response */ OfflineMap;
export type BuildOfflineMapApiArg = OfflineMapRequest;
export type PutFavouriteApiResponse =
  /** status 200 Successful response */ FavouriteVersion;
export type PutFavouriteApiArg = {
  id: string;
  favouriteInput: FavouriteInput;
};
export type DeleteFavouriteApiResponse =
  /** status 200 Successful response */ FavouriteVersion;
export type DeleteFavouriteApiArg = {
  id: string;
  updatedAt?: string | null;
};
export type GetRecordingApiResponse =
  /** status 200 Successful response */ RecordingDetail;
export type GetRecordingApiArg = string;
export type PutRecordingApiResponse =
  /** status 200 Successful response */ RecordingVersion;
export type PutRecordingApiArg = {
  id: string;
  recordingInput: RecordingInput;
};
export type DeleteRecordingApiResponse =
  /** status 200 Successful response */ RecordingVersion;
export type DeleteRecordingApiArg = {
  id: string;
  updatedAt?: string | null;
};
export type FindDeletedAccountsApiResponse =
  /** status 200 Successful response */ DeletedAccounts;
export type FindDeletedAccountsApiArg = DeletedAccountsRequest;
export type PreparePurchaseApiResponse =
  /** status 200 Successful response */ PurchasePreparation;
export type PreparePurchaseApiArg = StoreReceipt;
export type Tier = 'free' | 'subscriber';
export type SubscriptionStatus = 'none' | 'active' | 'past_due' | 'canceled';
export type SubscriptionPeriod = 'monthly' | 'annual';
export type User = {
  id: string;
  email: string;
  createdAt: string;
  tier: Tier;
  subscriptionStatus: SubscriptionStatus;
  subscriptionPeriod: SubscriptionPeriod | null;
  currentPeriodEnd: string | null;
};
export type ErrorCode =
  | 'validation_failed'
  | 'invalid_email'
  | 'unauthorized'
  | 'account_deleted'
  | 'code_incorrect'
  | 'code_expired'
  | 'too_many_attempts'
  | 'rate_limited'
  | 'quota_exceeded'
  | 'email_unavailable'
  | 'native_token_invalid'
  | 'provider_unavailable'
  | 'distance_limit_exceeded'
  | 'favourite_limit_reached'
  | 'favourite_read_only'
  | 'no_route_found'
  | 'region_too_small'
  | 'outside_coverage'
  | 'no_walkable_way'
  | 'distance_too_short'
  | 'stop_unreachable'
  | 'end_unreachable'
  | 'no_step_free_route'
  | 'receipt_invalid'
  | 'receipt_in_use'
  | 'clock_ahead'
  | 'points_required'
  | 'storage_unavailable'
  | 'not_found'
  | 'method_not_allowed'
  | 'payload_too_large'
  | 'internal_error';
export type ApiError = {
  code: ErrorCode;
  message: string;
  details?: {
    [key: string]: string[] | number | number;
  } | null;
};
export type Health = {
  status: 'ok';
};
export type PlaceKind = 'poi' | 'street' | 'address' | 'locality';
export type Category =
  'park' | 'historic' | 'water' | 'cafe' | 'restaurant' | 'viewpoint';
export type PlaceType =
  | 'station'
  | 'bus_stop'
  | 'tram_stop'
  | 'ferry'
  | 'toilets'
  | 'drinking_water'
  | 'playground'
  | 'park'
  | 'beach'
  | 'viewpoint'
  | 'castle'
  | 'museum'
  | 'church'
  | 'place_of_worship'
  | 'library'
  | 'cafe'
  | 'restaurant'
  | 'pub'
  | 'bakery'
  | 'supermarket'
  | 'pharmacy'
  | 'hospital'
  | 'school'
  | 'hotel'
  | 'car_park';
export type Place = {
  name: string;
  detail: string | null;
  kind: PlaceKind;
  category: Category | null;
  placeType: PlaceType | null;
  lat: number;
  lon: number;
  /** From the query's `lat` and `lon`. */
  distanceM: number | null;
};
export type PlaceList = {
  items: Place[];
  /** The city that `q` names, if no region contains it. */
  uncoveredCity: string | null;
};
export type Coordinate = {
  lat: number;
  lon: number;
};
export type Bounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type Region = {
  id: string;
  name: string;
  centre: Coordinate;
  bounds: Bounds;
  /** `hills` has an effect here. */
  hasElevation: boolean;
  /** `stepFree`, `firmGround` and `lighting` have an effect here. */
  hasWayAttributes: boolean;
};
export type RegionList = {
  items: Region[];
};
export type CodeRequest = {
  email: string;
};
export type InstructionType =
  | 'depart'
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'turn_around'
  | 'arrive';
export type WayKind =
  | 'street'
  | 'pavement'
  | 'pedestrian_street'
  | 'service_road'
  | 'path'
  | 'cycleway'
  | 'track'
  | 'steps'
  | 'crossing'
  | 'bridge'
  | 'tunnel'
  | 'roundabout';
export type PoiKind =
  | 'unknown'
  | 'park'
  | 'garden'
  | 'nature_reserve'
  | 'common'
  | 'wood'
  | 'recreation_ground'
  | 'meadow'
  | 'cemetery'
  | 'beach'
  | 'coast'
  | 'lake'
  | 'pond'
  | 'reservoir'
  | 'river'
  | 'canal'
  | 'stream'
  | 'waterfall'
  | 'marina'
  | 'cafe'
  | 'ice_cream'
  | 'restaurant'
  | 'beer_garden'
  | 'viewpoint'
  | 'peak'
  | 'castle'
  | 'palace'
  | 'monument'
  | 'memorial'
  | 'plaque'
  | 'ruins'
  | 'city_gate'
  | 'tower'
  | 'shrine'
  | 'historic_site'
  | 'cathedral'
  | 'church'
  | 'place_of_worship'
  | 'museum'
  | 'theatre'
  | 'town_hall'
  | 'lighthouse'
  | 'artwork'
  | 'fountain'
  | 'attraction'
  | 'toilets'
  | 'drinking_water'
  | 'playground'
  | 'library'
  | 'school'
  | 'hospital'
  | 'station'
  | 'bus_stop'
  | 'petrol_station'
  | 'supermarket'
  | 'pharmacy'
  | 'post_office'
  | 'hotel'
  | 'pub';
export type Landmark = {
  name: string | null;
  kind: PoiKind;
};
export type Instruction = {
  type: InstructionType;
  pointIndex: number;
  streetName: string | null;
  previousStreetName: string | null;
  /** The way that begins here. */
  wayKind?: WayKind | null;
  /** Only without `streetName`. */
  landmark?: Landmark | null;
  /** Of a `crossing`. */
  crossedStreetName?: string | null;
  /** Of a `roundabout`. */
  exitNumber?: number | null;
};
export type Surface = 'paved' | 'gravel' | 'soft';
export type Traffic = 'none' | 'quiet' | 'busy';
export type Section = {
  startIndex: number;
  endIndex: number;
  distanceM: number;
  wayKind: WayKind | null;
  surface: Surface | null;
  traffic: Traffic | null;
  isLit: boolean | null;
};
export type Season = {
  /** MM-DD. */
  firstDay: string;
  /** Sorted [from, until) minutes since Monday 00:00. */
  openMinutes: [number, number][];
};
export type Schedule = {
  text: string;
  /** The IANA name. */
  timeZone: string;
  seasons: Season[] | null;
};
export type ScheduledRange = {
  startIndex: number;
  endIndex: number;
  name: string | null;
  schedule: Schedule;
};
export type WarningType =
  | 'steps'
  | 'unlit'
  | 'fast_road'
  | 'ford'
  | 'steep'
  | 'soft_ground'
  | 'closing'
  | 'unknown_hours';
export type RouteWarning = {
  startIndex: number;
  endIndex: number;
  type: WarningType;
  distanceM: number;
  /** The way or place. */
  name?: string | null;
  /** Null if already closed. */
  closesAt?: string | null;
};
export type HighlightType =
  'notable_place' | 'toilets' | 'drinking_water' | 'playground';
export type Highlight = {
  type: HighlightType;
  name: string | null;
  kind: PoiKind;
  lat: number;
  lon: number;
  pointIndex: number;
  offsetM: number;
};
export type WaypointCategory =
  | 'park'
  | 'historic'
  | 'water'
  | 'cafe'
  | 'restaurant'
  | 'viewpoint'
  | 'neutral';
export type Waypoint = {
  name: string;
  category: WaypointCategory;
  lat: number;
  lon: number;
  kind?: PoiKind | null;
  /** From the start. */
  offsetM?: number | null;
  schedule?: Schedule | null;
  /** One of `stops`, or `end`. */
  isRequired?: boolean;
};
export type LightingPreference = 'after_dark' | 'always' | 'never';
export type HillPreference = 'any' | 'flatter' | 'hillier';
export type WalkOptions = {
  stepFree?: boolean;
  firmGround?: boolean;
  lighting?: LightingPreference;
  hills?: HillPreference;
};
export type RequiredStop = {
  lat: number;
  lon: number;
  name?: string | null;
};
export type Route = {
  /** [lat, lon] pairs. */
  geometry: [number, number][];
  instructions: Instruction[];
  /** For the reversed `geometry`, which their indices refer to. */
  reverseInstructions?: Instruction[] | null;
  /** False if a way is one-way. */
  isReversible?: boolean;
  sections?: Section[];
  scheduledRanges?: ScheduledRange[];
  warnings?: RouteWarning[];
  highlights?: Highlight[];
  ascentM?: number | null;
  descentM?: number | null;
  maxGradePercent?: number | null;
  elevationProfile?: [number, number][] | null;
  id: string;
  userId: string;
  name: string;
  start: Coordinate;
  loop: boolean;
  requestedKm: number;
  actualKm: number;
  estMinutes: number;
  categories: Category[];
  waypoints: Waypoint[];
  hasPreferenceMatch: boolean;
  /** The chosen categories that no waypoint has. */
  missingCategories?: Category[];
  greenRatio: number | null;
  noveltyRatio: number | null;
  options?: WalkOptions | null;
  departureTime?: string | null;
  stops?: RequiredStop[];
  end?: RequiredStop | null;
  seed: string;
  signature: string;
  createdAt: string;
};
export type Favourite = {
  name: string;
  savedAt: string;
  /** The time of the save or of the last rename. */
  updatedAt: string;
  lastWalkedAt: string | null;
  route: Route;
  routeUpdatedAt: string | null;
  id: string;
  userId: string;
  routeId: string;
  deleted: false;
};
export type Tombstone = {
  id: string;
  updatedAt: string;
  deleted: true;
};
export type FavouritePage = {
  /** The cursor to store, also when `hasMore` is false. */
  nextCursor: string;
  hasMore: boolean;
  /** Changes when a restore from backup may have lost writes. */
  epoch: number;
  items: (Favourite | Tombstone)[];
};
export type RecordingMode = 'auto' | 'manual';
export type Note = {
  id: string;
  text: string;
  createdAt: string;
  recordingId: string;
  lat: number | null;
  lon: number | null;
  updatedAt: string;
  deletedAt: string | null;
};
export type Recording = {
  mode: RecordingMode;
  startedAt: string;
  distanceKm: number;
  movingSeconds: number;
  updatedAt: string;
  name: string | null;
  nameUpdatedAt: string | null;
  /** The points are lost; upload them again. */
  needsPoints: boolean;
  routeId: string | null;
  endedAt: string | null;
  notes: Note[];
  id: string;
  userId: string;
  deleted: false;
};
export type RecordingPage = {
  /** The cursor to store, also when `hasMore` is false. */
  nextCursor: string;
  hasMore: boolean;
  /** Changes when a restore from backup may have lost writes. */
  epoch: number;
  items: (Recording | Tombstone)[];
};
export type SessionTokens = {
  accessToken: string;
  refreshToken: string;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type NativeProvider = 'apple' | 'google';
export type NativeSignInRequest = {
  provider: NativeProvider;
  idToken: string;
  /** Required for Apple: the raw value whose SHA-256 hex digest is in the token. */
  nonce?: string | null;
  /** Apple only: lets account deletion revoke the sign-in. */
  authorizationCode?: string | null;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type WalkingPath = {
  /** [lat, lon] pairs. */
  geometry: [number, number][];
  instructions: Instruction[];
  /** For the reversed `geometry`, which their indices refer to. */
  reverseInstructions?: Instruction[] | null;
  /** False if a way is one-way. */
  isReversible?: boolean;
  sections?: Section[];
  scheduledRanges?: ScheduledRange[];
  warnings?: RouteWarning[];
  highlights?: Highlight[];
  ascentM?: number | null;
  descentM?: number | null;
  maxGradePercent?: number | null;
  elevationProfile?: [number, number][] | null;
  distanceKm: number;
};
export type MatchRequest = {
  /** [lat, lon] pairs. */
  geometry: [number, number][];
};
export type DirectPathRequest = {
  start: Coordinate;
  /** Within 30 km. */
  end: Coordinate;
  options?: WalkOptions | null;
};
export type Units = 'km' | 'mi';
export type ThemeChoice = 'system' | 'light' | 'dark';
export type PreferredWalkOptions = {
  stepFree: boolean;
  firmGround: boolean;
  lighting: LightingPreference;
  hills: HillPreference;
};
export type Preferences = {
  categories: Category[];
  units: Units;
  theme: ThemeChoice;
  autoRecord: boolean;
  autoStartSpeedKmh: number;
  widgetWallpaperId: string;
  voiceCuesEnabled: boolean;
  walkOptions: PreferredWalkOptions;
  weeklyGoalKm: number | null;
  /** The time of each setting's last edit. A setting never edited is absent. */
  settingUpdatedAt: {
    [key: string]: string;
  };
  updatedAt: string;
  userId: string;
};
export type PreferencesInput = {
  categories: Category[];
  units: Units;
  theme: ThemeChoice;
  autoRecord: boolean;
  autoStartSpeedKmh: number;
  widgetWallpaperId: string;
  voiceCuesEnabled?: boolean | null;
  walkOptions?: PreferredWalkOptions | null;
  /** Null clears the goal. */
  weeklyGoalKm?: number | null;
  /** The settings to apply, each with the time of its edit. Without it, the body is one version, which applies if `updatedAt` is newer than the stored one. */
  editedAt?: {
    [key: string]: string;
  } | null;
  /** Defaults to now. */
  updatedAt?: string | null;
  /** Marks a body copied from a response. Without `editedAt`, its `walkOptions` and `weeklyGoalKm` are ignored, since they may be stale. */
  settingUpdatedAt?: {
    [key: string]: string;
  } | null;
};
export type ReceiptSubmission = {
  receipt: string;
  /** Only update a purchase that this account already holds. */
  isRenewal?: boolean;
};
export type GenerateRouteRequest = {
  start: Coordinate;
  requestedKm: number;
  loop: boolean;
  /** Empty means all. */
  categories: Category[];
  options?: WalkOptions | null;
  /** Within a year of now, which is the default. */
  departureTime?: string | null;
  stops?: RequiredStop[];
  /** Only with `loop: false`. */
  end?: RequiredStop | null;
  /** Random by default. */
  seed?: string | null;
};
export type ShapeKind =
  'park' | 'wood' | 'water' | 'waterway' | 'railway' | 'street';
export type MapShape = {
  kind: ShapeKind;
  parts: number[][];
};
export type Backdrop = {
  shapes: MapShape[];
};
export type BackdropRequest = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type ReturnPathRequest = {
  position: Coordinate;
  /** [lat, lon] pairs. */
  geometry: [number, number][];
  options?: WalkOptions | null;
};
export type OfflineWays = {
  /** Of all ways, from start node to end node. */
  points: number[];
  pointCounts: number[];
  startNodes: number[];
  endNodes: number[];
  kinds: WayKind[];
  /** In `names`. */
  nameIndices: number[];
  names: (string | null)[];
  isBusy: boolean[];
  /** False if the options exclude the way. */
  isUsable: boolean[];
};
export type MapLabel = {
  name: string;
  category: Category;
  lat: number;
  lon: number;
};
export type OfflineMap = {
  ways: OfflineWays;
  /** Per node, the way to take; -1 at the target, -2 without a path. */
  nextWaysToLine: number[];
  /** Per node, the way to take; -1 at the target, -2 without a path. */
  nextWaysToEnd: number[];
  /** The way nearest to the line's last point. */
  endWay: number | null;
  shapes: MapShape[];
  labels: MapLabel[];
};
export type OfflineMapRequest = {
  /** [lat, lon] pairs. */
  geometry: [number, number][];
  options?: WalkOptions | null;
};
export type FavouriteVersion = Favourite | Tombstone;
export type RouteInput = {
  /** [lat, lon] pairs. */
  geometry: [number, number][];
  instructions?: Instruction[];
  /** For the reversed `geometry`, which their indices refer to. */
  reverseInstructions?: Instruction[] | null;
  /** False if a way is one-way. */
  isReversible?: boolean;
  sections?: Section[];
  scheduledRanges?: ScheduledRange[];
  warnings?: RouteWarning[];
  highlights?: Highlight[];
  ascentM?: number | null;
  descentM?: number | null;
  maxGradePercent?: number | null;
  elevationProfile?: [number, number][] | null;
  id: string;
  /** Ignored: the route is the caller's. */
  userId?: string;
  /** Defaults to the favourite's name. */
  name?: string;
  start: Coordinate;
  loop: boolean;
  requestedKm: number;
  actualKm: number;
  estMinutes: number;
  categories?: Category[];
  waypoints: Waypoint[];
  hasPreferenceMatch?: boolean;
  /** The chosen categories that no waypoint has. */
  missingCategories?: Category[];
  greenRatio?: number | null;
  noveltyRatio?: number | null;
  options?: WalkOptions | null;
  departureTime?: string | null;
  stops?: RequiredStop[];
  end?: RequiredStop | null;
  seed: string;
  signature: string;
  createdAt: string;
};
export type FavouriteInput = {
  name: string;
  savedAt: string;
  /** The time of the save or of the last rename. */
  updatedAt: string;
  /** The later value is kept, whatever `updatedAt` says. */
  lastWalkedAt?: string | null;
  route: RouteInput;
  /** If later than the stored value, `route` replaces the stored route, even under the same id and whatever `updatedAt` says. */
  routeUpdatedAt?: string | null;
};
export type RecordingPoint = {
  lat: number;
  lon: number;
  t: string;
  /** Metres per second. */
  speed: number;
  accuracyM: number | null;
  segmentIndex: number;
};
export type RecordingDetail = {
  mode: RecordingMode;
  startedAt: string;
  distanceKm: number;
  movingSeconds: number;
  updatedAt: string;
  name: string | null;
  nameUpdatedAt: string | null;
  /** The points are lost; upload them again. */
  needsPoints: boolean;
  routeId: string | null;
  endedAt: string | null;
  notes: Note[];
  id: string;
  userId: string;
  deleted: false;
  points: RecordingPoint[];
};
export type RecordingVersion = Recording | Tombstone;
export type NoteInput = {
  id: string;
  text: string;
  createdAt: string;
  lat?: number | null;
  lon?: number | null;
  /** Defaults to the recording's. */
  updatedAt?: string | null;
  deletedAt?: string | null;
};
export type RecordingPointInput = {
  lat: number;
  lon: number;
  t: string;
  /** Metres per second. */
  speed: number;
  accuracyM?: number | null;
  segmentIndex?: number;
};
export type RecordingInput = {
  mode: RecordingMode;
  startedAt: string;
  distanceKm: number;
  movingSeconds: number;
  updatedAt: string;
  name?: string | null;
  /** Defaults to `updatedAt` if `name` is set. With neither, the name is kept. */
  nameUpdatedAt?: string | null;
  routeId?: string | null;
  endedAt?: string | null;
  notes?: NoteInput[];
  /** Required on the first upload, and for `needsPoints`. */
  points?: RecordingPointInput[] | null;
};
export type DeletedAccounts = {
  deletedUserIds: string[];
};
export type DeletedAccountsRequest = {
  userIds: string[];
};
export type PurchasePreparation = {
  /** False if the purchase is active: submit its receipt in place of a payment. */
  isPaymentRequired: boolean;
};
export type StoreReceipt = {
  receipt: string;
};
export const {
  useGetMeQuery,
  useDeleteMeMutation,
  useGetHealthQuery,
  useSearchPlacesQuery,
  useListRegionsQuery,
  useRequestCodeMutation,
  useListFavouritesMutation,
  useListRecordingsMutation,
  useVerifyCodeMutation,
  useSignInNativeMutation,
  useRefreshTokensMutation,
  useMatchTraceMutation,
  useSignOutMutation,
  useFindDirectPathMutation,
  useGetPreferencesMutation,
  usePutPreferencesMutation,
  useSubmitReceiptMutation,
  useGenerateRouteMutation,
  useBuildBackdropMutation,
  useFindReturnPathMutation,
  useBuildOfflineMapMutation,
  usePutFavouriteMutation,
  useDeleteFavouriteMutation,
  useGetRecordingMutation,
  usePutRecordingMutation,
  useDeleteRecordingMutation,
  useFindDeletedAccountsMutation,
  usePreparePurchaseMutation,
} = injectedRtkApi;
