import type { ReactElement } from 'react';
import { useUndoSnackbar } from '../hooks/ledger/useUndoSnackbar';
import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { BanksScreen } from '../screens/accounts/BanksScreen';
import { OpeningBalancesScreen } from '../screens/accounts/OpeningBalancesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { BudgetScreen } from '../screens/budget/BudgetScreen';
import { YearSummaryScreen } from '../screens/dashboard/YearSummaryScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportHistoryScreen } from '../screens/import/ImportHistoryScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { EntryEditorScreen } from '../screens/entryEditor/EntryEditorScreen';
import { FixedAssetDetailScreen } from '../screens/fixedAssets/FixedAssetDetailScreen';
import { FixedAssetEditorScreen } from '../screens/fixedAssets/FixedAssetEditorScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { RecurringPaymentsScreen } from '../screens/forecast/RecurringPaymentsScreen';
import { LoanEditorScreen } from '../screens/loans/LoanEditorScreen';
import { LoanScheduleScreen } from '../screens/loans/LoanScheduleScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ClassifyScreen } from '../screens/classify/ClassifyScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { GuidedTour } from '../screens/tour/GuidedTour';
import { AppNavigationContainer, Stack } from './AppNavigationContainer';
import { TabNavigator } from './TabNavigator';
import { useNavigationResume } from './useNavigationResume';

/** The screens of an open profile. */
export function ProfileNavigator(): ReactElement {
  const navigationResume = useNavigationResume();
  return (
    <>
      <AppNavigationContainer {...navigationResume} overlay={<GuidedTour />}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
        {/* Journal */}
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        {/* Accounts */}
        <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
        <Stack.Screen name="Banks" component={BanksScreen} />
        <Stack.Screen name="OpeningBalances" component={OpeningBalancesScreen} />
        {/* Import */}
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
        {/* Classify */}
        <Stack.Screen name="Classify" component={ClassifyScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        {/* Reports */}
        <Stack.Screen name="Export" component={ExportScreen} />
        {/* Loans */}
        <Stack.Screen name="LoanEditor" component={LoanEditorScreen} />
        <Stack.Screen name="LoanSchedule" component={LoanScheduleScreen} />
        {/* Fixed assets */}
        <Stack.Screen name="FixedAssetEditor" component={FixedAssetEditorScreen} />
        <Stack.Screen name="FixedAssetDetail" component={FixedAssetDetailScreen} />
        {/* Planning */}
        <Stack.Screen name="Budget" component={BudgetScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="RecurringPayments" component={RecurringPaymentsScreen} />
        {/* Settings */}
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </AppNavigationContainer>
      <UndoSnackbar />
    </>
  );
}

/** A component of its own, so that a change of the undo history renders no navigator. */
function UndoSnackbar(): null {
  useUndoSnackbar();
  return null;
}
