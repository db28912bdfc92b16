import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAccounts } from '../../contexts/LedgerContext';
import type { ClassifyQueue } from '../../domain/classify/classifyQueue';
import { spacing } from '../../theme';

const NAMED_SOURCE_COUNT = 2;

export function ClassifyHero({ queue }: { queue: ClassifyQueue }): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const namedSources = queue.sources.slice(0, NAMED_SOURCE_COUNT);
  const otherCount = namedSources.reduce(
    (count, { entryCount }) => count - entryCount,
    queue.entryCount,
  );
  const parts = namedSources.map(({ accountId, entryCount }) =>
    t('classify.source', { count: entryCount, account: accountsById.get(accountId)?.name }),
  );
  if (otherCount > 0) parts.push(t('classify.otherSources', { count: otherCount }));

  return (
    <View style={styles.hero}>
      <AppText role="heading" variant="title1" color="onHeader">
        {t('classify.remaining', { count: queue.entryCount })}
      </AppText>
      <AppText variant="footnote" color="onHeaderMuted" numberOfLines={2}>
        {parts.join(', ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingHorizontal: spacing.xs },
});
