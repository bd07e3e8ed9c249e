import { pressBack, receiveLink, routeNames, settle, startApp, unlockApp } from './app';
import { filesApi } from '@sekka/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Animated, I18nManager, Keyboard, Modal } from 'react-native';
import { upload } from '../src/api/upload';
import { Sheet } from '../src/components/Sheet';
import { network } from './network';
import { ID } from './samples';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => 'sekka://activity',
  clearInitialURL: jest.fn(),
}));
// As on a phone: the navigator's own provider lies below the status bar, and so has no top inset.
jest.mock('react-native-safe-area-context', () => {
  const library = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const { useContext } = jest.requireActual('react');
  const { SafeAreaInsetsContext: Insets } = library;
  const SafeAreaProvider = ({ children }) => (
    <Insets value={{ top: useContext(Insets) ? 0 : 47, bottom: 34, left: 0, right: 0 }}>
      {children}
    </Insets>
  );
  return { ...library, SafeAreaProvider };
});

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
const openSheets = () => screen.UNSAFE_getAllByType(Sheet).filter(({ props }) => props.open);

async function openAt(url) {
  await startApp();
  await unlockApp();
  await receiveLink(url);
}

async function press(element) {
  fireEvent.press(element);
  await settle();
}

// A module reads the opening link once, as it loads, so this test must come first.
test('the link that started the app waits for the PIN, and is not kept for a reload', async () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  await startApp();
  expect(hide).toHaveBeenCalledTimes(1);
  expect(routeNames()).toEqual(['Unlock']);
  expect(clearInitialURL).not.toHaveBeenCalled();
  await unlockApp();
  expect(routeNames()).toEqual(['Home', 'Activity']);
  expect(clearInitialURL).toHaveBeenCalled();
});

test('a shared web address waits while the app is locked, and opens at once after that', async () => {
  await startApp();
  await receiveLink(`https://sekka.example/trips/${ID}`);
  expect(routeNames()).toEqual(['Unlock']);
  await unlockApp();
  expect(routeNames()).toEqual(['Home', 'Trip']);
  await receiveLink('https://sekka.example/profile');
  await receiveLink('https://elsewhere.example/activity');
  expect(routeNames()).toEqual(['Home', 'Trip', 'Profile']);
});

test('Back closes a sheet first, then asks about the unsaved form', async () => {
  await openAt('sekka://requests/new');
  fireEvent.changeText(screen.getByLabelText('Total budget (optional)'), '300');
  dismissKeyboard.mockClear();
  await press(screen.getByLabelText(/^From: /));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(openSheets()).toHaveLength(1);
  await pressBack();
  expect(openSheets()).toHaveLength(0);
  expect(screen.queryByText('Keep editing')).toBeNull();

  await pressBack();
  screen.getByText('Keep editing');
  // A modal is a window of its own, and hears Back itself.
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  screen.getByDisplayValue('300');
  await pressBack();
  await press(screen.getByText('Discard'));
  expect(routeNames()).toEqual(['Home']);
  expect(await pressBack()).toBe(false);
});

test('a link closes the sheet that would cover its screen', async () => {
  await openAt('sekka://requests/new');
  await press(screen.getByLabelText(/^From: /));
  await receiveLink('sekka://notifications');
  expect(openSheets()).toHaveLength(0);
});

test('the drawer stays clear of the status bar and the home bar', async () => {
  await startApp();
  await unlockApp();
  await press(screen.getByLabelText('Menu'));
  const panel = screen.UNSAFE_getByType(Modal).findByType(Animated.View);
  expect(panel.props.style).toContainEqual(
    expect.objectContaining({ paddingTop: 47, paddingBottom: 34 }),
  );
});

test('choosing Arabic on Profile tells the server, mirrors the layout and reloads', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await openAt('sekka://profile');
  await press(screen.getByText('العربية'));
  expect(network.requests).toContainEqual(
    expect.objectContaining({ method: 'PATCH', body: '{"language":"ar"}' }),
  );
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the socket and an upload carry the token in a header, and a file goes by its address', async () => {
  await startApp();
  await unlockApp();
  const { url, headers } = network.sockets.at(-1);
  expect(headers).toEqual({ Authorization: 'Bearer secret-token' });
  expect(url).not.toContain('secret-token');

  await upload(filesApi.upload, {}, 'file:///cache/out.jpg', () => {});
  const sent = network.requests.at(-1);
  expect(sent.headers.Authorization).toBe('Bearer secret-token');
  // Android refuses to send a form under any other type; with none, it supplies this one.
  expect([undefined, 'multipart/form-data']).toContain(sent.headers['Content-Type']);
  expect(sent.body.getParts()).toMatchObject([{ fieldName: 'file', uri: 'file:///cache/out.jpg' }]);
});
