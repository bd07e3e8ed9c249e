import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactNode, useEffect } from 'react';
import { stayConnected } from '../api/socket';
import { useRegion } from '../hooks/useRegion';
import { forgetOpeningLink, openingLink } from '../platform/openingLink';
import { DashboardScreen } from '../screens/Driver/dashboard/DashboardScreen';
import { MatchingRequestsScreen } from '../screens/Driver/requests/MatchingRequestsScreen';
import { SavedRoutesScreen } from '../screens/Driver/routes/SavedRoutesScreen';
import { DriverTripScreen } from '../screens/Driver/trips/DriverTripScreen';
import { DriverTripsScreen } from '../screens/Driver/trips/DriverTripsScreen';
import { TripEditorScreen } from '../screens/Driver/trips/TripEditorScreen';
import { VehicleEditorScreen } from '../screens/Driver/vehicles/VehicleEditorScreen';
import { VehiclesScreen } from '../screens/Driver/vehicles/VehiclesScreen';
import { BookScreen } from '../screens/Passenger/book/BookScreen';
import { CompareScreen } from '../screens/Passenger/compare/CompareScreen';
import { PostRequestScreen } from '../screens/Passenger/request/PostRequestScreen';
import { ResultsScreen } from '../screens/Passenger/results/ResultsScreen';
import { SearchScreen } from '../screens/Passenger/search/SearchScreen';
import { TripScreen } from '../screens/Passenger/trip/TripScreen';
import { ReviewQueueScreen } from '../screens/Reviewer/ReviewQueueScreen';
import { ActivityScreen } from '../screens/Shared/activity/ActivityScreen';
import { BookingScreen } from '../screens/Shared/booking/BookingScreen';
import { HomeScreen } from '../screens/Shared/home/HomeScreen';
import { NotificationHost } from '../screens/Shared/notifications/NotificationHost';
import { NotificationsScreen } from '../screens/Shared/notifications/NotificationsScreen';
import { ChangePinScreen } from '../screens/Shared/profile/ChangePinScreen';
import { ProfileScreen } from '../screens/Shared/profile/ProfileScreen';
import { RequestScreen } from '../screens/Shared/request/RequestScreen';
import { VerificationScreen } from '../screens/Shared/verification/VerificationScreen';
import { linkConfig } from './links';
import { Navigator } from './Navigator';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function AppStack(): ReactNode {
  const { publicUrl } = useRegion().region;
  const linking: LinkingOptions<Routes> = {
    prefixes: [createURL('/'), publicUrl],
    config: linkConfig,
    getInitialURL: openingLink,
  };
  useEffect(stayConnected, []);
  // The next person to sign in starts at Home.
  useEffect(() => forgetOpeningLink, []);
  return (
    <Navigator linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
        <Stack.Screen name="DriverTrips" component={DriverTripsScreen} />
        <Stack.Screen name="DriverTrip" component={DriverTripScreen} />
        <Stack.Screen name="TripEditor" component={TripEditorScreen} />
        <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
        <Stack.Screen name="MatchingRequests" component={MatchingRequestsScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="Request" component={RequestScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="Book" component={BookScreen} />
        <Stack.Screen name="PostRequest" component={PostRequestScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
      </Stack.Navigator>
      <NotificationHost />
    </Navigator>
  );
}
