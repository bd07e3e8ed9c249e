import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

const screens: Record<keyof Routes, string> = {
  Home: '',
  Search: 'find',
  Results: 'search',
  Trip: 'trips/:id',
  Compare: 'compare',
  Book: 'trips/:tripId/book',
  PostRequest: 'requests/new',
  Activity: 'activity',
  Notifications: 'notifications',
  Profile: 'profile',
  Dashboard: 'driver',
  Vehicles: 'driver/vehicles',
  VehicleEditor: 'driver/vehicle',
  DriverTrips: 'driver/trips',
  DriverTrip: 'driver/trips/:id',
  TripEditor: 'driver/trip',
  SavedRoutes: 'driver/routes',
  MatchingRequests: 'driver/requests',
  Booking: 'bookings/:id',
  Request: 'requests/:id',
  Verification: 'verification',
  ReviewQueue: 'review',
  ChangePin: 'profile/pin',
};

/** Home lies under every link, so that Back always has somewhere to go. */
export const linkConfig: LinkingOptions<Routes>['config'] = { initialRouteName: 'Home', screens };
