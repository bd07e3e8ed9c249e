import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { renderOnPhone } from '../../../../test/render';
import { MessageDriver } from './MessageDriver';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const openURL = jest.spyOn(Linking, 'openURL');

function tapMessage() {
  // What a phone answers for a scheme that the manifest does not declare.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  renderOnPhone(<MessageDriver phone="+201001234567" />);
  fireEvent.press(screen.getByText('Message driver'));
}

test('WhatsApp opens with the digits, whatever canOpenURL says', async () => {
  openURL.mockResolvedValue(true);
  tapMessage();
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('whatsapp://send?phone=201001234567'));
  expect(screen.queryByText('Copy')).toBeNull();
});

test('without WhatsApp the number is shown and can be copied', async () => {
  openURL.mockRejectedValue(new Error('No activity found to handle the link'));
  tapMessage();
  await screen.findByText(/\+201001234567/);
  fireEvent.press(screen.getByText('Copy'));
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('+201001234567'));
});
