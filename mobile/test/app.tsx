import { network } from './network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { App } from '../App';
import { setPin } from '../src/api/account';
import { queryClient } from '../src/api/queryClient';
import { LANGUAGE_KEY } from '../src/i18n/language';
import { beginSession, endSession, useSession } from '../src/storage/session';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen');
// The library's stand-in draws a sheet's content even while it is closed, so all are checked.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../app.config').default,
  },
}));

// A sheet that is drawn counts as modal, which would hide the screen beside it from queries.
configure({ defaultIncludeHiddenElements: true });

const PIN = '2749';

const backHandlers = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  backHandlers.unshift(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
});

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  queryClient.clear();
});

/** Waits until the app has had every reply that it asked for, and drawn it. */
export async function settle() {
  let asked;
  do {
    asked = network.requests.length;
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  } while (network.requests.length > asked || queryClient.isFetching() > 0);
}

/** A cold start, on a phone where someone has or has not signed in before. */
export async function startApp({ language = 'en', signedIn = true } = {}) {
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
  if (signedIn) {
    await beginSession('secret-token');
    await setPin({ pin: PIN });
  }
  useSession.setState(useSession.getInitialState());
  render(<App />);
  await waitFor(() => expect(routeNames()).not.toEqual([]));
  await settle();
}

export async function unlockApp() {
  fireEvent.changeText(screen.getByDisplayValue(''), PIN);
  await waitFor(() => expect(routeNames()[0]).toBe('Home'));
  await settle();
}

/** The screens of the stack, from the bottom up. */
export function routeNames() {
  const screens = screen.UNSAFE_root.findAll(({ props }) => props.screen && props.route);
  return screens.map(({ props }) => props.route.name);
}

export async function receiveLink(url) {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  const listening = calls.filter((_, at) => results[at].value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([, listener]) => listener({ url })));
  await settle();
}

/** Android's back button. False when nothing took it, so that the app would close. */
export async function pressBack() {
  const taken = await act(async () => [...backHandlers].some((handler) => handler()));
  await settle();
  return taken;
}
