import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Button } from 'react-native';
import { renderOnPhone } from '../../test/render';
import { call } from '../api/client';
import { ApiFailure } from '../api/failure';
import { AppText } from '../components/AppText';
import { ToastHost } from '../components/Toast';
import { usePhotoUpload } from './usePhotoUpload';

jest.mock('../api/client');
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: jest.requireActual('expo-image-manipulator/src/ImageManipulator.types').SaveFormat,
  ImageManipulator: { manipulate: jest.fn() },
}));

const picker = jest.mocked(Picker);
const added = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/out.jpg' }));
const context = { renderAsync: jest.fn(), resize: jest.fn(() => context), release() {} };
const holds = (width, height) =>
  context.renderAsync.mockResolvedValue({ width, height, saveAsync, release() {} });

function Uploader() {
  const { add, progress, prompt } = usePhotoUpload();
  return (
    <>
      <Button title="Add" onPress={() => add().then(added)} />
      <AppText>{`progress ${progress}`}</AppText>
      {prompt}
      <ToastHost />
    </>
  );
}

function choose(source) {
  renderOnPhone(<Uploader />);
  fireEvent.press(screen.getByText(/^add$/i));
  fireEvent.press(screen.getByText(source));
}

beforeEach(() => {
  jest.clearAllMocks();
  // React Native's own, which takes a file by its address.
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const picked = { canceled: false, assets: [{ uri: 'file:///IMG_1.HEIC', width: 0, height: 0 }] };
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(picked);
  picker.launchImageLibraryAsync.mockResolvedValue(picked);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(call).mockResolvedValue({ fileKey: 'key' });
  holds(3024, 4032);
});

test('a HEIC picture is scaled down and sent as a JPEG, with progress', async () => {
  let reply;
  jest.mocked(call).mockReturnValue(new Promise((resolve) => (reply = resolve)));
  choose('Choose from your photos');
  await waitFor(() => expect(call).toHaveBeenCalled());
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///IMG_1.HEIC');
  expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  const { data, onUploadProgress } = jest.mocked(call).mock.lastCall[2];
  expect(data.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/out.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);

  act(() => onUploadProgress({ progress: 0.4 }));
  screen.getByText('progress 0.4');
  await act(async () => reply({ fileKey: 'key' }));
  act(() => onUploadProgress({ progress: 1 }));
  screen.getByText('progress null');
  expect(added).toHaveBeenCalledWith('key');
});

test('a small photo from the camera is not scaled up', async () => {
  holds(800, 600);
  choose('Take a photo');
  await waitFor(() => expect(added).toHaveBeenCalledWith('key'));
  expect(picker.launchCameraAsync).toHaveBeenCalled();
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  ['Take a photo', 'requestCameraPermissionsAsync', /needs the camera/],
  ['Choose from your photos', 'requestMediaLibraryPermissionsAsync', /needs access to your photos/],
])('"%s" without permission says why, and leads to Settings', async (source, request, why) => {
  picker[request].mockResolvedValue({ granted: false });
  choose(source);
  await screen.findByText(why);
  fireEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('backing out sends nothing', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  choose('Take a photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  fireEvent.press(screen.getByText('Cancel'));
  await waitFor(() => expect(added).toHaveBeenCalledWith(null));
  expect(call).not.toHaveBeenCalled();
});

test('a failed upload is shown', async () => {
  jest.mocked(call).mockRejectedValue(new ApiFailure({ code: 'unreachable', message: '' }, 0));
  choose('Take a photo');
  await screen.findByText('The server could not be reached');
  expect(added).toHaveBeenCalledWith(null);
});
