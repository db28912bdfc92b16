import { listAccounts } from '../../db/accounts/accounts';
import { listActiveRules } from '../../db/classify/rules';
import type { Db } from '../../db/Db';
import { listImportedLines } from '../../db/imports/bankRows';
import { mapInChunks } from '../../domain/chunks';
import { canReceiveStatement } from '../../domain/imports/importBatch';
import { findOppositeRows, getMatchRange } from '../../domain/imports/matchRows';
import type { StatementRow } from '../../domain/imports/statement';
import { matchPaymentRows } from '../../domain/linkedAccounts/matchPayments';
import { createRuleMatcher } from '../../domain/classify/rules';
import type { Ledger } from '../ledger/Ledger';
import { listExpectedDebits } from '../loans/instalments';

/**
 * The account that a rule gives each row, by row number. A transfer whose other side is already
 * imported gets none: posting it would count it twice there, so Classify pairs the two instead.
 * Nor does a loan instalment, which Classify splits.
 */
export async function findRuleAccounts(
  db: Db,
  ledger: Ledger,
  accountId: number,
  rows: readonly StatementRow[],
): Promise<Map<number, number>> {
  const rules = (await listActiveRules(db)).filter((rule) => rule.accountId !== accountId);
  const ruleAccountIds = new Map<number, number>();
  if (rules.length === 0) return ruleAccountIds;

  const findRule = createRuleMatcher(rules);
  await mapInChunks(rows, ({ rowNumber, description }) => {
    const rule = findRule(description);
    if (rule) ruleAccountIds.set(rowNumber, rule.accountId);
  });

  const debits = (await listExpectedDebits(db, ledger)).filter(
    ({ bankAccountId }) => bankAccountId === accountId,
  );
  for (const rowNumber of matchPaymentRows(debits, rows)) ruleAccountIds.delete(rowNumber);

  for (const { id } of (await listAccounts(db)).filter(canReceiveStatement)) {
    const transferRows = rows.filter(({ rowNumber }) => ruleAccountIds.get(rowNumber) === id);
    const range = getMatchRange(transferRows);
    if (!range) continue;
    const lines = await listImportedLines(db, id, range);
    for (const row of await findOppositeRows(transferRows, lines)) {
      ruleAccountIds.delete(row.rowNumber);
    }
  }
  return ruleAccountIds;
}
