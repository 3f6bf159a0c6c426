import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { WordingContext } from '@/shared/hooks';
import { translator, type Wording } from '@/shared/i18n';
import type { Settings } from '@/shared/stores';
import { PALETTES, SchemeProvider, WIDEST_CONTENT } from '@/shared/theme';

interface PresentationProps {
  theme: Settings['theme'];
  wording: Wording;
  children: ReactNode;
}

/** The theme, the language and the frame that everything on screen stands in. */
export function Presentation({ theme, wording, children }: PresentationProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { language } = wording;

  useEffect(() => {
    // So that the system's own pickers and keyboard match.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].canvas), [scheme]);
  useEffect(() => {
    void translator.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={translator}>
            <WordingContext value={wording}>
              <SchemeProvider scheme={scheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <View className="flex-1 items-center bg-canvas">
                  <View className="w-full flex-1" style={{ maxWidth: WIDEST_CONTENT }}>
                    {children}
                  </View>
                </View>
              </SchemeProvider>
            </WordingContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
