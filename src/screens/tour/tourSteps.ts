import type { IconName } from '../../components/Icon';
import type { TabName } from '../../navigation/tabs';
import type { TourTargetName } from './tourTargets';

export interface TourStep {
  name: 'tabs' | 'filters' | 'import' | 'classify' | 'lock' | 'backup';
  icon: IconName;
  tab: TabName;
  /** The step points at the first of them that is mounted. */
  targetNames: readonly TourTargetName[];
}

export const TOUR_STEPS: readonly [TourStep, ...TourStep[]] = [
  { name: 'tabs', icon: 'grid', tab: 'Dashboard', targetNames: ['tabs'] },
  { name: 'filters', icon: 'funnel', tab: 'Journal', targetNames: ['filters'] },
  { name: 'import', icon: 'download', tab: 'Journal', targetNames: ['import'] },
  // The Classify button exists only while an entry has no category.
  { name: 'classify', icon: 'pricetags', tab: 'Journal', targetNames: ['classify', 'journalTab'] },
  { name: 'lock', icon: 'lock-closed', tab: 'BalanceSheet', targetNames: ['lock'] },
  { name: 'backup', icon: 'shield-checkmark', tab: 'Dashboard', targetNames: ['settings'] },
];
