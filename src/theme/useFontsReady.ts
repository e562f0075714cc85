import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFamilies } from './typography';

/** Loads the bundled fonts. A load error also counts as ready: text then uses the system font. */
export function useFontsReady(): boolean {
  const [areFontsLoaded, error] = useFonts({
    [fontFamilies.heading]: require('../../assets/fonts/Overlock-Black.ttf'),
    [fontFamilies.body]: require('../../assets/fonts/Shanti-Regular.ttf'),
    ...Ionicons.font,
  });
  return areFontsLoaded || error !== null;
}
