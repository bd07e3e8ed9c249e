import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactNode, useEffect } from 'react';
import { stayConnected } from '../api/socket';
import { useRegion } from '../hooks/useRegion';
import { forgetOpeningLink, openingLink } from '../platform/openingLink';
import { CompareScreen } from '../screens/Passenger/compare/CompareScreen';
import { ResultsScreen } from '../screens/Passenger/results/ResultsScreen';
import { SearchScreen } from '../screens/Passenger/search/SearchScreen';
import { TripScreen } from '../screens/Passenger/trip/TripScreen';
import { ProfileScreen } from '../screens/Shared/profile/ProfileScreen';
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
        <Stack.Screen name="Home" component={SearchScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Navigator>
    </Navigator>
  );
}
