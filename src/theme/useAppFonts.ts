import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

/** Returns true once loading has ended. After a load error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: require('../../assets/fonts/ReadexPro_400Regular.ttf'),
    [FONT_FAMILIES.medium]: require('../../assets/fonts/ReadexPro_500Medium.ttf'),
    [FONT_FAMILIES.semibold]: require('../../assets/fonts/ReadexPro_600SemiBold.ttf'),
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
