import type { IconName } from '../components/Icon';
import type { TabParams } from './routes';

export type TabName = keyof TabParams;

interface TabIcons {
  icon: IconName;
  selectedIcon: IconName;
}

export const TAB_ICONS: Record<TabName, TabIcons> = {
  Dashboard: { icon: 'grid-outline', selectedIcon: 'grid' },
  Journal: { icon: 'receipt-outline', selectedIcon: 'receipt' },
  BalanceSheet: { icon: 'layers-outline', selectedIcon: 'layers' },
  ProfitAndLoss: { icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  TrialBalance: { icon: 'calculator-outline', selectedIcon: 'calculator' },
  FixedAssets: { icon: 'home-outline', selectedIcon: 'home' },
  Loans: { icon: 'trending-down-outline', selectedIcon: 'trending-down' },
  Accounts: { icon: 'git-network-outline', selectedIcon: 'git-network' },
};

/** One button of the phone's tab bar, and one section of the tablet's rail. */
export interface TabGroup extends TabIcons {
  name: 'Dashboard' | 'Journal' | 'Reports' | 'Wealth';
  tabs: readonly [TabName, ...TabName[]];
}

export const TAB_GROUPS: readonly TabGroup[] = [
  { name: 'Dashboard', tabs: ['Dashboard'], ...TAB_ICONS.Dashboard },
  { name: 'Journal', tabs: ['Journal'], ...TAB_ICONS.Journal },
  {
    name: 'Reports',
    tabs: ['BalanceSheet', 'ProfitAndLoss', 'TrialBalance'],
    ...TAB_ICONS.ProfitAndLoss,
  },
  { name: 'Wealth', tabs: ['FixedAssets', 'Loans', 'Accounts'], ...TAB_ICONS.FixedAssets },
];

export function findTabGroup(tabName: string): TabGroup | undefined {
  return TAB_GROUPS.find((group) => group.tabs.some((tab) => tab === tabName));
}
