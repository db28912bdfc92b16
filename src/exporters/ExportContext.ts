import type { AccountType, NamedAccount } from '../domain/accounts';
import type { Currency } from '../domain/currencies';
import type { Entry } from '../domain/entries';

type LabelKey =
  | 'entryNumber'
  | 'date'
  | 'description'
  | 'section'
  | 'code'
  | 'account'
  | 'debit'
  | 'credit'
  | 'balance'
  | 'change'
  | 'changePercent'
  | 'total'
  | 'retainedEarnings'
  | 'surplus'
  | 'liabilitiesAndEquity'
  | 'netWorth'
  | 'unclassified'
  | 'entryCount'
  | 'moneyIn'
  | 'moneyOut'
  | 'openingEntry'
  | 'valuationEntry';

/** The words of an exported file, in the user's language. */
type ExportLabels = Record<LabelKey | AccountType, string>;

export interface ExportContext {
  /** In code order. */
  accountsById: ReadonlyMap<number, NamedAccount>;
  currency: Currency;
  labels: ExportLabels;
}

export function getExportedAccount({ accountsById }: ExportContext, id: number): NamedAccount {
  const account = accountsById.get(id);
  if (!account) throw new Error(`Exported line has no account: accountId=${id}`);
  return account;
}

export function getExportedDescription({ labels }: ExportContext, entry: Entry): string {
  return entry.kind === 'standard' ? entry.description : labels[`${entry.kind}Entry`];
}
