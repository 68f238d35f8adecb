import type { Language } from '@agri/core/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { queryClient } from '@/api/cache';
import { bearerToken } from '@/api/client';
import { Announcer } from '@/components/common/Announcer';
import { announcement, verificationPromptShown } from '@/context/announcements';
import { SessionProvider } from '@/context/session';
import { showLanguage } from '@/i18n';
import { me, serve } from './server';

const Screens = createNativeStackNavigator();

// Answers arrive between a test's steps, where React expects every update inside `act`.
notifyManager.setNotifyFunction((notify) => void act(notify));

// No timer may outlive a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  bearerToken.set(null);
  announcement.set(null);
  verificationPromptShown.set(false);
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

interface Options {
  /** The server's answers, as for `serve`. */
  answers?: object;
  /** The route's parameters. */
  params?: object;
  language?: Language;
}

/** Shows one screen or section to a signed-in user. Returns the requests that it makes. */
export async function renderScreen(
  element: ReactElement,
  { answers = {}, params, language = 'en' }: Options = {},
) {
  const session = answers['GET /me'] ?? me({}, { language });
  const requests = serve({ 'GET /me': session, ...answers });
  await showLanguage(language);
  bearerToken.set('token');
  render(
    <QueryClientProvider client={queryClient}>
      <SessionProvider me={session}>
        <NavigationContainer>
          <Screens.Navigator screenOptions={{ headerShown: false }}>
            <Screens.Screen name="Tested" initialParams={params}>
              {() => element}
            </Screens.Screen>
          </Screens.Navigator>
          <Announcer />
        </NavigationContainer>
      </SessionProvider>
    </QueryClientProvider>,
  );
  return requests;
}
