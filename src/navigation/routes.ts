import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JournalDrillDown } from '../domain/journal/journalDrillDown';
import type { ExportKind } from '../domain/reports/exportKinds';

export type TabParams = {
  Dashboard: undefined;
  Journal: { drillDown: JournalDrillDown } | undefined;
  BalanceSheet: undefined;
  ProfitAndLoss: undefined;
  TrialBalance: undefined;
  FixedAssets: undefined;
  Loans: undefined;
  Accounts: undefined;
};

export type StackParams = {
  // No open profile
  Welcome: undefined;
  CreateProfile: undefined;
  ProfilePicker: undefined;
  Unlock: { profileId: string; skipsBiometricPrompt?: boolean };
  // Journal
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EntryEditor: { entryId?: number; duplicatedEntryId?: number; mode?: 'lines' } | undefined;
  // Accounts
  AccountDetail: { accountId: number };
  Banks: undefined;
  OpeningBalances: undefined;
  // Import
  Import: undefined;
  ImportHistory: undefined;
  // Classify
  Classify: undefined;
  Rules: undefined;
  // Reports
  YearSummary: undefined;
  Export: { kind: ExportKind } | undefined;
  // Loans
  LoanEditor: { loanId: number } | undefined;
  LoanSchedule: { loanId: number };
  // Fixed assets
  FixedAssetEditor: { fixedAssetId: number } | undefined;
  FixedAssetDetail: { fixedAssetId: number };
  // Planning
  Budget: undefined;
  Forecast: undefined;
  RecurringPayments: undefined;
  // Settings
  Settings: undefined;
  ChangePassword: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends StackParams {}
  }
}
