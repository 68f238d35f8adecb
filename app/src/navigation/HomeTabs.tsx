import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { lazy } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { frame } from '@/components/common/frame';
import { HomeHeader } from '@/components/home/HomeHeader';
import { TabBar } from '@/components/home/TabBar';
import { useSession } from '@/context/session';
import MarketTab from '@/screens/buyer/MarketTab';
import OrdersTab from '@/screens/orders/OrdersTab';
import ProfileTab from '@/screens/profile/ProfileTab';
import { SupplierMarketTab } from '@/screens/supplier/SupplierMarketTab';
import type { TabParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const BuyerFinanceTab = lazy(() => import('@/screens/finance/BuyerFinanceTab'));
const SupplierFinanceTab = lazy(() => import('@/screens/finance/SupplierFinanceTab'));
const SupportTab = lazy(() => import('@/screens/support/SupportTab'));

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  const { role } = useSession();
  const buying = role === 'buyer';
  return (
    <SafeAreaView style={frame.fill}>
      <KeyboardAvoidingView behavior="padding" style={frame.fill}>
        <HomeHeader />
        <Tabs.Navigator
          backBehavior="history"
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => <ScreenBoundary key={role}>{children}</ScreenBoundary>}
        >
          <Tabs.Screen name="Market" component={buying ? MarketTab : SupplierMarketTab} />
          <Tabs.Screen name="Orders" component={OrdersTab} />
          <Tabs.Screen name="Finance" component={buying ? BuyerFinanceTab : SupplierFinanceTab} />
          <Tabs.Screen name="Support" component={SupportTab} />
          <Tabs.Screen name="Profile" component={ProfileTab} />
        </Tabs.Navigator>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
