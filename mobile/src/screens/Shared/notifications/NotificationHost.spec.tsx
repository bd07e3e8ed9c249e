import { authApi, notificationsApi } from '@sekka/contract';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { renderOnPhone } from '../../../../test/render';
import { call } from '../../../api/client';
import { onServerEvent } from '../../../api/socket';
import { showToast } from '../../../components/Toast';
import { RegionContext } from '../../../hooks/useRegion';
import { beginSession, endSession, updateSession } from '../../../storage/session';
import { NotificationHost } from './NotificationHost';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('../../../api/client');
jest.mock('../../../api/socket', () => ({ onServerEvent: jest.fn() }));
jest.mock('../../../components/Toast');

const [DENIED, AUTHORIZED] = [0, 1];
const [DISMISSED, PRESS] = [0, 1];

// Notifee's own JavaScript runs, and checks what it is given; only its native half stands in.
const native = {
  addListener() {},
  removeListeners() {},
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: AUTHORIZED })),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  cancelAllNotifications: jest.fn(async () => {}),
};

const target = { id: 'n1', refType: 'document', refId: 'd1' };
const params = { document: 'licence', reason: '<b>Blurred' };

async function start() {
  renderOnPhone(
    <RegionContext value={{ cityName: (id) => id, money: (amount) => amount }}>
      <NotificationHost />
    </RegionContext>,
  );
  await act(async () => {});
}

async function receive() {
  await start();
  const notification = { ...target, kind: 'document_rejected', params };
  const [listener] = jest.mocked(onServerEvent).mock.lastCall;
  await act(async () => listener({ type: 'notification.created', notification }));
}

function report(type, data) {
  const event = { type, detail: { notification: { data } } };
  return act(async () => DeviceEventEmitter.emit('app.notifee.notification-event', event));
}

beforeEach(async () => {
  jest.clearAllMocks();
  NativeModules.NotifeeApiModule = native;
  AppState.currentState = 'active';
  native.requestPermission.mockResolvedValue({ authorizationStatus: AUTHORIZED });
  jest.mocked(call).mockResolvedValue(undefined);
  await beginSession('token');
});

test('without Notifee in the build, a toast shows it', async () => {
  delete NativeModules.NotifeeApiModule;
  await receive();
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Document rejected'), 'info');
});

test('permission is not asked at the start', async () => {
  await start();
  expect(native.requestPermission).not.toHaveBeenCalled();
});

test("with permission the system shows it, and a reviewer's text stays text", async () => {
  await receive();
  const isAndroid = Platform.OS === 'android';
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Document rejected',
    body: expect.stringContaining(isAndroid ? '&lt;b>Blurred' : '<b>Blurred'),
    data: target,
    ...(isAndroid && { android: { channelId: 'updates', pressAction: { id: 'default' } } }),
  });
  expect(showToast).not.toHaveBeenCalled();
});

test('in the background it is shown without a question', async () => {
  AppState.currentState = 'background';
  await receive();
  expect(native.displayNotification).toHaveBeenCalled();
  expect(native.requestPermission).not.toHaveBeenCalled();
});

test('with permission denied, a toast shows it', async () => {
  native.requestPermission.mockResolvedValue({ authorizationStatus: DENIED });
  await receive();
  expect(native.displayNotification).not.toHaveBeenCalled();
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Document rejected'), 'info');
});

test('a tap opens the record once and marks it as read, also when it starts the app', async () => {
  const booking = { id: 'n2', refType: 'booking', refId: 'b1' };
  native.getInitialNotification.mockResolvedValueOnce({ notification: { data: booking } });
  await start();
  await report(PRESS, booking);
  await report(DISMISSED, target);
  await report(PRESS, { id: 'n3', refType: 'request', refId: 'r1' });
  expect(mockNavigate.mock.calls).toEqual([
    ['Booking', { id: 'b1' }],
    ['Request', { id: 'r1' }],
  ]);
  await waitFor(() =>
    expect(call).toHaveBeenCalledWith(notificationsApi.markRead, { body: { ids: ['n3'] } }),
  );
});

test('the device is recorded on opening and when biometrics change, and sign-out clears the tray', async () => {
  await start();
  await act(() => updateSession({ biometricsOn: true }));
  await act(() => endSession());
  expect(jest.mocked(call).mock.calls).toMatchObject(
    [false, true].map((biometricsOn) => [
      authApi.registerDevice,
      { body: { platform: Platform.OS, biometricsOn } },
    ]),
  );
  expect(native.cancelAllNotifications).toHaveBeenCalled();
});
