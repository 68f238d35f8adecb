import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bearerToken } from '@/api/client';
import { answerQuery } from '@/api/reads';
import { signOut } from '@/api/sign-in';
import { Button } from '@/components/common';
import { Announcer } from '@/components/common/Announcer';
import { Awaiting } from '@/components/common/States';
import { DemoBand } from '@/components/demo/DemoBand';
import { navigationTheme } from '@/constants/library-themes';
import { SessionProvider } from '@/context/session';
import { useStore } from '@/context/store';
import SignInScreen from '@/screens/auth/SignInScreen';
import { HomeTabs } from './HomeTabs';
import { linkingOver } from './linking';
import type { StackParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREENS } from './screens';

const ConsoleScreen = lazy(() => import('@/screens/ops/ConsoleScreen'));

const Screens = createNativeStackNavigator<StackParams>();

function screensFor(reader: 'business' | 'staff'): ReactNode {
  return Object.entries(SCREENS)
    .filter(([, { audience = 'business' }]) => audience === reader || audience === 'both')
    .map(([name, { component, sheet }]) => (
      <Screens.Screen
        key={name}
        name={name as keyof StackParams}
        component={component}
        options={sheet && { presentation: 'transparentModal', animation: 'fade' }}
      />
    ));
}

function Navigator({ base, children }: { base: keyof StackParams; children: ReactNode }) {
  const { t } = useTranslation();
  const linking = useMemo(() => linkingOver(base), [base]);
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <DemoBand>
        <Screens.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={(screen) => <ScreenBoundary>{screen.children}</ScreenBoundary>}
        >
          {/* A user who gains a business falls back to the first screen. An initialRouteName would stay as first set. */}
          <Screens.Group navigationKey={base}>{children}</Screens.Group>
        </Screens.Navigator>
      </DemoBand>
      <Announcer />
    </NavigationContainer>
  );
}

function SignedIn() {
  const { t } = useTranslation();
  const query = useQuery(answerQuery('GET /me'));
  const me = query.data;
  if (!me) {
    return (
      <View style={styles.waiting}>
        <Awaiting query={query} />
        {query.error && <Button look="quiet" label={t('common.signOut')} onPress={signOut} />}
      </View>
    );
  }
  return (
    <SessionProvider me={me}>
      {me.user.staff ? (
        <Navigator base="Console">
          <Screens.Screen name="Console" component={ConsoleScreen} />
          {screensFor('staff')}
        </Navigator>
      ) : me.business ? (
        <Navigator base="Home">
          <Screens.Screen name="Home" component={HomeTabs} />
          {screensFor('business')}
        </Navigator>
      ) : (
        <Navigator base="BusinessSetup">
          <Screens.Screen name="BusinessSetup" component={SCREENS.BusinessSetup.component} />
          <Screens.Screen name="DeleteData" component={SCREENS.DeleteData.component} />
        </Navigator>
      )}
    </SessionProvider>
  );
}

export function Root() {
  const token = useStore(bearerToken);
  return (
    <ScreenBoundary>
      {token ? (
        <SignedIn key={token} />
      ) : (
        <Navigator base="SignIn">
          <Screens.Screen name="SignIn" component={SignInScreen} />
        </Navigator>
      )}
    </ScreenBoundary>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
