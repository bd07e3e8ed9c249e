import { Cairo_500Medium } from '@expo-google-fonts/cairo/500Medium';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { Cairo_900Black } from '@expo-google-fonts/cairo/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '.';

export const fontFiles = {
  [fonts.regular]: Cairo_500Medium,
  [fonts.bold]: Cairo_700Bold,
  [fonts.black]: Cairo_900Black,
  ...Ionicons.font,
};
