// The package's root module would bundle all 18 Inter files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { FontSource } from 'expo-font';

/** The argument of expo-font's `useFonts`. Every file is bundled with the app. */
export const FONT_SOURCES: Record<string, FontSource> = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  // Loaded with the text fonts, so that the first screen does not draw its icons late.
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
