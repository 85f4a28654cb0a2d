import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: IBMPlexSansArabic_400Regular,
    [fonts.medium]: IBMPlexSansArabic_500Medium,
    [fonts.semibold]: IBMPlexSansArabic_600SemiBold,
    [fonts.bold]: IBMPlexSansArabic_700Bold,
  });
  return isLoaded || error !== null;
}
