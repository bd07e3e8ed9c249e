import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { watchConnection } from './connection';

test('NetInfo is pointed at our own server before it has a listener', () => {
  const { configure, addEventListener } = jest.mocked(NetInfo);
  watchConnection();
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('http://localhost:3000/api/health/live');
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );

  const [report] = addEventListener.mock.lastCall;
  const online = [true, false, null, true].map((isInternetReachable) => {
    report({ isConnected: true, isInternetReachable });
    return onlineManager.isOnline();
  });
  expect(online).toEqual([true, false, false, true]);
});
