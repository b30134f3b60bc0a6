import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 44, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.5 },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontFamily: FONT_FAMILIES.semibold,
    letterSpacing: -0.2,
  },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular, letterSpacing: -0.1 },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.medium, letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;
