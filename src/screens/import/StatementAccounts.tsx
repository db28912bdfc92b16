import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  countStatementRows,
  hasProfileCurrency,
  type Statement,
} from '../../domain/imports/statement';
import { useBankAccounts } from '../../hooks/accounts/useBankAccounts';
import type { FileSelection } from '../../hooks/imports/useImportFlow';
import { AccountField } from '../shared/AccountField';

interface StatementAccountsProps {
  selection: FileSelection;
  onSelect: (statementIndex: number, accountId: number | null) => void;
}

const VISIBLE_DIGIT_COUNT = 4;

/** Asks which account receives each statement of the file. */
export function StatementAccounts({ selection, onSelect }: StatementAccountsProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useFormatters();
  const bankAccounts = useBankAccounts();
  const { file, accountIds } = selection;
  const hasSeveral = file.statements.length > 1;

  function getTitle({ accountNumber, isCreditCard }: Statement): string {
    const kind = t(isCreditCard ? 'imports.accounts.card' : 'imports.accounts.bankAccount');
    return accountNumber ? `${kind} ···${accountNumber.slice(-VISIBLE_DIGIT_COUNT)}` : kind;
  }

  function renderStatement(statement: Statement, index: number): ReactElement {
    const accountId = accountIds[index] ?? null;
    const leaveOut = { label: t('imports.leaveOut'), onPress: () => onSelect(index, null) };
    return (
      <Fragment key={index}>
        <SectionHeader
          title={
            hasSeveral
              ? `${getTitle(statement)} · ${t('imports.rowCount', { count: countStatementRows([statement]) })}`
              : getTitle(statement)
          }
          action={hasSeveral && accountId !== null ? leaveOut : undefined}
        />
        {hasProfileCurrency(statement, currency.code) ? (
          <ListGroup>
            <AccountField
              variant="row"
              label={t('imports.accounts.label')}
              types={statement.isCreditCard ? ['liability', 'asset'] : ['asset', 'liability']}
              filter={(account) => bankAccounts.includes(account)}
              value={accountId}
              onChange={(id) => onSelect(index, id)}
            />
          </ListGroup>
        ) : (
          <Banner
            tone="warning"
            message={t('errors.statementCurrencyMismatch', {
              statementCurrency: statement.currencyCode,
              profileCurrency: currency.code,
            })}
          />
        )}
      </Fragment>
    );
  }

  return (
    <>
      {hasSeveral && (
        <Banner
          tone="info"
          message={t('imports.accounts.several', { count: file.statements.length })}
        />
      )}
      {file.statements.map(renderStatement)}
    </>
  );
}
