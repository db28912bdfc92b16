import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { SheetProps } from '../../components/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import type { LedgerQuery } from '../../hooks/ledger/useLedgerQuery';
import { QueryContent } from '../shared/QueryContent';

interface DeletionSheetProps extends Omit<SheetProps, 'title'> {
  name: string;
  message: string;
  effects: LedgerQuery<DeletionEffects>;
  action: { isPending: boolean; errorMessage: string | undefined };
  onConfirm: () => void;
}

const COUNT_KEYS = ['unclassifiedCount', 'keptCount'] as const;

/** Says what deleting a loan or an asset does to its entries, before it is done. */
export function DeletionSheet({
  name,
  effects,
  action,
  ...sheetProps
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();

  function renderEffects({ isLocked, ...counts }: DeletionEffects): ReactElement | null {
    if (isLocked) {
      return <Banner tone="warning" icon="lock-closed" message={t('assets.linked.deleteLocked')} />;
    }
    const sentences = COUNT_KEYS.filter((key) => counts[key] > 0).map((key) =>
      t(`assets.linked.${key}`, { count: counts[key] }),
    );
    return sentences.length > 0 ? <Banner tone="warning" message={sentences.join(' ')} /> : null;
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('assets.linked.deleteTitle', { name })}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={effects.data?.isLocked ?? true}
      isLoading={action.isPending}
      error={action.errorMessage}
    >
      <QueryContent query={effects} skeleton={null}>
        {renderEffects}
      </QueryContent>
    </ConfirmSheet>
  );
}
