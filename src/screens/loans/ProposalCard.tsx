import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { SectionHeader } from '../../components/SectionHeader';
import type { InstalmentProposal } from '../../domain/loans/instalmentSplits';
import { useAcceptInstalmentSplits } from '../../hooks/loans/useLoanMutations';
import { spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useSheet } from '../shared/useSheet';
import { ProposalReviewSheet } from './ProposalReviewSheet';
import { SplitStatistics } from './SplitStatistics';

interface ProposalCardProps {
  proposals: readonly InstalmentProposal[];
}

/** Offers to split `proposals`. Those that already have a category need a review first. */
export function ProposalCard({ proposals }: ProposalCardProps): ReactElement | null {
  const { t } = useTranslation();
  const acceptSplits = useAcceptInstalmentSplits();
  const reviewSheet = useSheet();
  const count = proposals.length;
  const areUnclassified = proposals.every(({ isUnclassified }) => isUnclassified);
  if (count === 0) return null;

  return (
    <Card>
      <View style={styles.heading}>
        <CategoryIcon icon="pie-chart" color="orange" />
        <SectionHeader
          variant="card"
          title={t('loans.proposals.title', { count })}
          subtitle={t(`loans.proposals.${areUnclassified ? 'message' : 'filedMessage'}`)}
          style={styles.title}
        />
      </View>
      <SplitStatistics splits={proposals} />
      <ErrorBanner message={acceptSplits.errorMessage} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('loans.proposals.review')}
          onPress={() => reviewSheet.open()}
          style={styles.action}
        />
        {areUnclassified && (
          <Button
            isCompact
            label={t('loans.proposals.accept', { count })}
            isLoading={acceptSplits.isPending}
            onPress={() => acceptSplits.run(proposals.map(({ entryId }) => entryId))}
            style={styles.action}
          />
        )}
      </View>
      <ProposalReviewSheet
        key={reviewSheet.key}
        isVisible={reviewSheet.isVisible}
        onClose={reviewSheet.close}
        proposals={proposals}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
