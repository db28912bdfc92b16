import type { ReactElement } from 'react';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ListSkeleton } from '../../components/Skeleton';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';

export function JournalScreen(): ReactElement {
  return (
    <ScreenLayout isTab topBar={<TabScreenHeader />}>
      <ListSkeleton />
    </ScreenLayout>
  );
}
