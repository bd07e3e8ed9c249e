import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Parameters are strings, named as in the API, so that every screen is also a link. */
type Strings<Name extends string> = Partial<Record<Name, string>>;

export type RideParams = Strings<'origin' | 'dest' | 'seats' | 'private'>;

export type SearchParams = RideParams &
  Strings<
    'date' | 'type' | 'amenities' | 'departFrom' | 'departTo' | 'maxPrice' | 'instant' | 'sort'
  >;

export type Routes = {
  Home: undefined;
  Search: undefined;
  Results: SearchParams;
  Trip: RideParams & { id: string };
  /** `trips` is two or three of `id~from~to`, joined by commas. */
  Compare: Strings<'seats' | 'private'> & { trips: string };
  Book: RideParams & { tripId: string };
  /** Takes the values of the search that found nothing. */
  PostRequest: SearchParams | undefined;
  Activity: Strings<'tab'> | undefined;
  Notifications: undefined;
  Profile: undefined;
  Dashboard: undefined;
  Vehicles: undefined;
  VehicleEditor: Strings<'id'> | undefined;
  DriverTrips: undefined;
  DriverTrip: { id: string };
  TripEditor: Strings<'id'> | undefined;
  SavedRoutes: undefined;
  MatchingRequests: undefined;
  Booking: { id: string };
  Request: { id: string };
  /** `need` is `licence` for someone who was about to drive, on `day` if that is known. */
  Verification: Strings<'need' | 'day'> | undefined;
  ReviewQueue: undefined;
  ChangePin: undefined;
};

export type SignInRoutes = {
  Welcome: undefined;
  Phone: undefined;
  Code: { phone: string; resendAt: number };
  SetPin: undefined;
  Biometrics: undefined;
  Unlock: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;

/** For `useNavigation<Navigation>()`. */
export type Navigation = NativeStackNavigationProp<Routes>;
