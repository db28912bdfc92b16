import type { AccountType, NamedAccount } from '../domain/accounts';
import { buildAccountTree, flattenAccountTree } from '../domain/accountTree';
import { getNetCents, type Entry } from '../domain/entries';
import { formatPlainAmount } from '../domain/money';
import { collapseWhitespace } from '../domain/text';
import { getExportedDescription, type ExportContext } from './ExportContext';

/** hledger's conventional top-level accounts, with their type codes. */
const ROOT_ACCOUNTS: Record<AccountType, { name: string; typeCode: string }> = {
  asset: { name: 'assets', typeCode: 'A' },
  liability: { name: 'liabilities', typeCode: 'L' },
  equity: { name: 'equity', typeCode: 'E' },
  income: { name: 'income', typeCode: 'R' },
  expense: { name: 'expenses', typeCode: 'X' },
};
const CASH_TYPE_CODE = 'C';

/** Full hledger names by account id. An account that repeats a sibling's name gets its code too. */
export function buildHledgerAccountNames(accounts: readonly NamedAccount[]): Map<number, string> {
  const namesById = new Map<number, string>();
  const usedNames = new Set<string>();
  for (const { account } of flattenAccountTree(buildAccountTree(accounts))) {
    const parentName = account.parentId === null ? undefined : namesById.get(account.parentId);
    const segment = sanitizeSegment(account.name) || sanitizeSegment(account.code);
    let name = `${parentName ?? ROOT_ACCOUNTS[account.type].name}:${segment}`;
    while (usedNames.has(name)) name += ` (${sanitizeSegment(account.code)})`;
    usedNames.add(name);
    namesById.set(account.id, name);
  }
  return namesById;
}

/** Declares the currency and every account, so that the journal passes `hledger check --strict`. */
export function formatHledgerDirectives(
  { accountsById, currency }: ExportContext,
  namesById: ReadonlyMap<number, string>,
): string {
  const accountDirectives = [...accountsById.values()].map(({ id, type, isCash }) =>
    formatAccountDirective(
      namesById.get(id),
      isCash ? CASH_TYPE_CODE : ROOT_ACCOUNTS[type].typeCode,
    ),
  );
  return [
    // Without it, 1.000 could be read as a thousand.
    'decimal-mark .\n',
    `commodity 1000.${'0'.repeat(currency.exponent)} ${currency.code}\n\n`,
    ...Object.values(ROOT_ACCOUNTS).map((root) => formatAccountDirective(root.name, root.typeCode)),
    ...accountDirectives,
  ].join('');
}

export function formatHledgerEntries(
  context: ExportContext,
  namesById: ReadonlyMap<number, string>,
  entries: readonly Entry[],
): string {
  const { exponent, code } = context.currency;
  return entries
    .map((entry) => {
      const postings = entry.lines.map((line) => {
        const amount = formatPlainAmount(getNetCents(line), exponent, '.');
        return `    ${namesById.get(line.accountId)}  ${amount} ${code}\n`;
      });
      // After a code, hledger reads a leading "(", "*" or "!" as part of the description.
      const description = sanitizeText(getExportedDescription(context, entry));
      return `\n${entry.date} (${entry.id}) ${description}\n${postings.join('')}`;
    })
    .join('');
}

function formatAccountDirective(name: string | undefined, typeCode: string): string {
  return `account ${name}  ; type: ${typeCode}\n`;
}

/** hledger has no escapes: ";" starts a comment, "|" ends the payee, and two spaces end a name. */
function sanitizeText(text: string): string {
  return collapseWhitespace(text.replace(/[\u0000-\u001f\u007f-\u009f]/g, ' '))
    .replace(/;/g, ',')
    .replace(/\|/g, '/');
}

/** ":" would start a sub-account. */
function sanitizeSegment(name: string): string {
  return sanitizeText(name).replace(/:/g, '-');
}
