import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { FixedAssetsScreen } from '../screens/fixedAssets/FixedAssetsScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { LoansScreen } from '../screens/loans/LoansScreen';
import { BalanceSheetScreen } from '../screens/reports/BalanceSheetScreen';
import { ProfitAndLossScreen } from '../screens/reports/ProfitAndLossScreen';
import { TrialBalanceScreen } from '../screens/reports/TrialBalanceScreen';
import { useLayout } from '../theme';
import { NavigationRail } from './NavigationRail';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { TabQueryScope } from './TabQueryScope';
import { TabYearScope } from './TabYearScope';

const Tab = createBottomTabNavigator<TabParams>();

/** Each tab mounts on its first visit. */
export function TabNavigator(): ReactElement {
  const { hasRail } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => (hasRail ? <NavigationRail {...props} /> : <TabBar {...props} />)}
      screenLayout={({ children }) => (
        <TabQueryScope>
          <TabYearScope>{children}</TabYearScope>
        </TabQueryScope>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="BalanceSheet" component={BalanceSheetScreen} />
      <Tab.Screen name="ProfitAndLoss" component={ProfitAndLossScreen} />
      <Tab.Screen name="TrialBalance" component={TrialBalanceScreen} />
      <Tab.Screen name="FixedAssets" component={FixedAssetsScreen} />
      <Tab.Screen name="Loans" component={LoansScreen} />
      <Tab.Screen name="Accounts" component={AccountsScreen} />
    </Tab.Navigator>
  );
}
