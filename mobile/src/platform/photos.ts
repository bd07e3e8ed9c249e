import { LONGEST_SIDE } from '@sekka/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

// At the longest side allowed, even pure noise stays under 5 MB at this quality.
const JPEG_QUALITY = 0.8;

/** Asks the first time. A browser always says yes. */
export async function mayUse(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? Picker.requestCameraPermissionsAsync()
    : Picker.requestMediaLibraryPermissionsAsync());
  return granted;
}

/** The picture's local address, or null if the person backed out. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const launch = source === 'camera' ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

/** Redraws any picture that the device can read, HEIC included, as a JPEG small enough to send. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own figures may be zero, or from before the picture was turned upright.
  let image = await context.renderAsync();
  const longer = image.width >= image.height ? 'width' : 'height';
  if (image[longer] > LONGEST_SIDE.full) {
    image.release();
    image = await context.resize({ [longer]: LONGEST_SIDE.full }).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}
