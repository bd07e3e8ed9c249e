import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { renderOnPhone } from '../../../test/render';
import { changePin, setPin, unlock } from '../../api/account';
import { call } from '../../api/client';
import { ApiFailure } from '../../api/failure';
import {
  beginSession,
  endSession,
  restoreSession,
  updateSession,
  useSession,
} from '../../storage/session';
import { Security } from '../Shared/profile/Security';
import { BiometricsScreen } from './BiometricsScreen';
import { SetPinScreen } from './SetPinScreen';
import { UnlockScreen } from './UnlockScreen';

jest.mock('../../api/client');
jest.mock('expo-local-authentication');

const sensor = jest.mocked(LocalAuthentication);
const stage = () => useSession.getState().stage;

async function coldStart() {
  useSession.setState(useSession.getInitialState());
  await restoreSession();
}

beforeEach(async () => {
  jest.mocked(call).mockResolvedValue({ name: '' });
  sensor.hasHardwareAsync.mockResolvedValue(true);
  sensor.authenticateAsync.mockReset();
  await beginSession('secret-token');
});

test('the session is kept in secure storage alone, without the PIN, until it ends', async () => {
  await setPin({ pin: '2749' });
  const [key, value, options] = jest.mocked(SecureStore.setItemAsync).mock.lastCall;
  expect(value).toContain('secret-token');
  expect(value).not.toContain('"2749"');
  expect(options).toEqual({ keychainAccessible: 'this device only' });
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ['sekka.session.written', 'yes'],
  ]);
  await AsyncStorage.multiSet([
    ['sekka.language', 'ar'],
    ['sekka.cache', '{}'],
  ]);
  await endSession();
  expect(await SecureStore.getItemAsync(key)).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['sekka.language']);
});

test('a reinstall starts signed out, though the keychain has kept the session', async () => {
  await setPin({ pin: '2749' });
  await AsyncStorage.clear();
  await coldStart();
  expect(useSession.getState()).toMatchObject({ stage: 'signedOut', saved: null });
  expect(await SecureStore.getItemAsync('sekka.session')).toBeNull();
});

test.each([
  [true, 'offerBiometrics'],
  [false, 'open'],
])('with a fingerprint or face enrolled: %s, a new PIN leads to %s', async (enrolled, next) => {
  sensor.isEnrolledAsync.mockResolvedValue(enrolled);
  renderOnPhone(<SetPinScreen />);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Salma');
  fireEvent.changeText(screen.getByLabelText('New PIN'), '2749');
  fireEvent.changeText(screen.getByLabelText('Repeat the PIN'), '2749');
  fireEvent.press(screen.getByText('Continue'));
  await waitFor(() => expect(stage()).toBe(next));
});

test('biometric unlock, once accepted, opens the next cold start', async () => {
  await setPin({ pin: '2749' });
  sensor.authenticateAsync.mockResolvedValue({ success: true });
  const offer = renderOnPhone(<BiometricsScreen />);
  fireEvent.press(screen.getByText('Turn on biometric unlock'));
  await waitFor(() => expect(stage()).toBe('open'));
  offer.unmount();
  await coldStart();
  expect(stage()).toBe('locked');
  renderOnPhone(<UnlockScreen />);
  await waitFor(() => expect(stage()).toBe('open'));
});

test('a failed biometric try leaves the PIN, which works with no server', async () => {
  await setPin({ pin: '2749' });
  await updateSession({ biometricsOn: true });
  await coldStart();
  sensor.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  jest.mocked(call).mockRejectedValue(new ApiFailure({ code: 'unreachable', message: '' }, 0));
  renderOnPhone(<UnlockScreen />);
  fireEvent.changeText(screen.getByLabelText('PIN'), '1111');
  await screen.findByText(/4 tries left/);
  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(1);
  expect(stage()).toBe('locked');
  fireEvent.changeText(screen.getByLabelText('PIN'), '٢٧٤٩');
  await waitFor(() => expect(stage()).toBe('open'));
});

test("Profile's toggle turns biometric unlock on after a successful try, and off", async () => {
  const isOn = () => useSession.getState().saved.biometricsOn;
  sensor.isEnrolledAsync.mockResolvedValue(true);
  sensor.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  sensor.authenticateAsync.mockResolvedValue({ success: true });
  renderOnPhone(<Security />);
  const toggle = await screen.findByText('Unlock with fingerprint or face');
  for (const expected of [false, true, false]) {
    await act(async () => fireEvent.press(toggle));
    expect(isOn()).toBe(expected);
  }
  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(2);
});

test('wrong PINs offline and in Change PIN add up to five, and a failed call is none', async () => {
  await setPin({ pin: '2749' });
  jest.mocked(call).mockRejectedValue(new ApiFailure({ code: 'unreachable', message: '' }, 0));
  expect([await unlock('1111'), await unlock('1112')]).toEqual([4, 3]);
  await expect(changePin('1113', '8051')).rejects.toThrow(ApiFailure);
  jest.mocked(call).mockRejectedValue(new ApiFailure({ code: 'wrong_pin', message: '' }, 422));
  expect([await changePin('1113', '8051'), await changePin('1114', '8051')]).toEqual([2, 1]);
  jest.mocked(call).mockRejectedValueOnce(new ApiFailure({ code: 'wrong_pin', message: '' }, 422));
  jest.mocked(call).mockResolvedValue(undefined);
  await changePin('1115', '8051');
  expect(useSession.getState()).toMatchObject({ stage: 'signedOut', endedBy: 'pin_locked' });
});
