import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/cache';
import { keepAnswersOnPhone, watchConnection } from '@/api/offline';
import { resumeSignIn } from '@/api/sign-in';
import { paperTheme } from '@/constants/library-themes';
import { fonts } from '@/constants/theme';
import { restoreRole } from '@/context/session';
import { restoreLanguage } from '@/i18n';
import { Root } from '@/navigation/Root';

async function start(): Promise<void> {
  watchConnection();
  const typefaces = loadAsync({
    [fonts.regular]:
      require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf') as number,
    [fonts.bold]:
      require('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf') as number,
  }).catch(console.warn);
  // A browser swaps the typeface in when it arrives; a phone needs it before any text is laid out.
  await Promise.allSettled([
    restoreLanguage(),
    restoreRole(),
    resumeSignIn(),
    keepAnswersOnPhone(),
    Platform.OS !== 'web' && typefaces,
  ]);
}

export function App() {
  const theme = useTheme(paperTheme);
  const [started, setStarted] = useState(false);
  useEffect(() => void start().then(() => setStarted(true)), []);
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ThemeProvider theme={theme}>
        <QueryClientProvider client={queryClient}>{started && <Root />}</QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
