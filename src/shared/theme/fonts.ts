import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import type { Language } from '@/shared/i18n';

export type Weight = 'regular' | 'semibold' | 'bold';

const FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansTelugu_400Regular,
  NotoSansTelugu_600SemiBold,
};

type Faces = Record<Weight, keyof typeof FILES>;

const LATIN: Faces = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
const DEVANAGARI: Faces = {
  regular: 'NotoSansDevanagari_400Regular',
  semibold: 'NotoSansDevanagari_600SemiBold',
  bold: 'NotoSansDevanagari_600SemiBold',
};
const TELUGU: Faces = {
  regular: 'NotoSansTelugu_400Regular',
  semibold: 'NotoSansTelugu_600SemiBold',
  bold: 'NotoSansTelugu_600SemiBold',
};

const facesOf = (language: Language): Faces =>
  language === 'hi' ? DEVANAGARI : language === 'te' ? TELUGU : LATIN;

/** Letter-spacing breaks the joined letters of the other two scripts. */
export const isLatinScript = (language: Language): boolean => facesOf(language) === LATIN;

/** A phone falls back to its own fonts for other scripts. A browser must be given a list. */
export const fontFamilyOf = (language: Language, weight: Weight): string =>
  Platform.OS === 'web'
    ? [
        ...new Set([facesOf(language), LATIN, DEVANAGARI, TELUGU].map((faces) => faces[weight])),
        'sans-serif',
      ].join(', ')
    : facesOf(language)[weight];

export const loadFonts = (): Promise<void> => loadAsync({ ...FILES, ...Ionicons.font });
