import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardSkeleton, ListSkeleton, LoadingRegion, Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';
import { DashboardRow, useCellStyle } from './DashboardRow';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <LoadingRegion style={styles.figures}>
        <FigureSkeleton />
        <FigureSkeleton />
        <FigureSkeleton />
      </LoadingRegion>
      <DashboardRow>
        <ChartSkeletons />
      </DashboardRow>
    </>
  );
}

function FigureSkeleton(): ReactElement {
  return (
    <Card style={styles.figure}>
      <Skeleton width="70%" height={18} />
      <Skeleton height={24} />
      <Skeleton width="60%" height={12} />
    </Card>
  );
}

function ChartSkeletons(): ReactElement {
  return (
    <>
      <CardSkeleton height={180} style={useCellStyle('main')} />
      <View style={useCellStyle('side')}>
        <ListSkeleton rowCount={4} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, gap: 10, padding: spacing.md },
});
