import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { LedgerQuery } from '../../hooks/ledger/useLedgerQuery';
import { QueryContent } from '../shared/QueryContent';

interface PendingScreenProps {
  query: LedgerQuery<unknown>;
  notFoundMessage: string;
}

/** A stack screen whose loan or asset is loading, failed to load, or was removed by an undo. */
export function PendingScreen({ query, notFoundMessage }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreenLayout onBack={navigation.goBack}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            title={t('assets.linked.goneTitle')}
            message={notFoundMessage}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
