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
};

/** Home lies under every link, so that Back always has somewhere to go. */
export const linkConfig: LinkingOptions<Routes>['config'] = { initialRouteName: 'Home', screens };
