import type { Account, NamedAccount } from './accounts';
import { SEED_ACCOUNTS, type SeedAccount } from './seedAccounts';
import { normalizeSearchText, type Language } from './text';

const seedsByKey: Record<string, SeedAccount> = SEED_ACCOUNTS;

function getAccountName(account: Account, language: Language): string {
  return account.customName ?? seedsByKey[account.seedKey ?? '']?.[language] ?? account.code;
}

export function nameAccounts(accounts: readonly Account[], language: Language): NamedAccount[] {
  return accounts.map((account) => ({ ...account, name: getAccountName(account, language) }));
}

/** Matches part of the name, ignoring case and accents, or the start of the code. */
export function searchAccounts(accounts: readonly NamedAccount[], text: string): NamedAccount[] {
  const searchText = normalizeSearchText(text);
  return accounts.filter(
    ({ name, code }) =>
      normalizeSearchText(name).includes(searchText) || code.toLowerCase().startsWith(searchText),
  );
}
