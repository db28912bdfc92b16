import { RECENT_CHOICE_COUNT, type PastChoices } from '../../domain/classify/suggestions';
import type { IsoDate } from '../../domain/dates';
import type { Db } from '../Db';
import { insertRows } from '../queries';

interface Choice {
  entryId: number;
  date: IsoDate;
  isMoneyIn: 0 | 1;
  accountId: number;
}

/**
 * The account chosen for each two-line entry that the current command changed: the line opposite
 * the bank's, else the income or expense line. For a side of a pair, it is the other side's account.
 * `description` is the bank's where there is one, since that is what the next import will say.
 */
export function listChangedChoices(db: Db): Promise<(Choice & { description: string })[]> {
  return db.getAll(
    `SELECT e.id AS entryId, e.date, coalesce(r.description, e.description) AS description,
       chosen.credit_cents > 0 AS isMoneyIn,
       coalesce((
         SELECT l.account_id FROM transfer_pair AS p
         CROSS JOIN entry_line AS l ON l.entry_id IN (p.outgoing_entry_id, p.incoming_entry_id)
         WHERE a.role = 'transferClearing'
           AND (p.outgoing_entry_id = e.id OR p.incoming_entry_id = e.id)
           AND l.entry_id <> e.id AND l.account_id <> a.id
       ), a.id) AS accountId
     FROM changed_entry AS c
     CROSS JOIN entry_line AS chosen ON chosen.entry_id = c.id
     CROSS JOIN account AS a ON a.id = chosen.account_id AND a.role IS NOT 'suspense'
       AND NOT EXISTS (SELECT 1 FROM bank_row WHERE id = chosen.id)
     CROSS JOIN entry_line AS source ON source.entry_id = c.id AND source.id <> chosen.id
     CROSS JOIN account AS source_account ON source_account.id = source.account_id
     CROSS JOIN entry AS e ON e.id = c.id
     LEFT JOIN bank_row AS r ON r.id = source.id
     WHERE e.kind = 'standard' AND (SELECT count(*) FROM entry_line WHERE entry_id = c.id) = 2
       AND (r.id IS NOT NULL
         OR a.type IN ('income', 'expense') AND source_account.type IN ('asset', 'liability'))`,
  );
}

/** Makes `choices` the only ones of the entries that the current command changed. */
export async function replaceChangedChoices(
  db: Db,
  choices: readonly (Choice & { key: string })[],
): Promise<void> {
  await db.run('DELETE FROM merchant_choice WHERE id IN (SELECT id FROM changed_entry)');
  await insertRows(
    db,
    'merchant_choice',
    ['id', 'merchant_key', 'is_money_in', 'date', 'account_id'],
    choices.map(({ entryId, key, isMoneyIn, date, accountId }) => [
      entryId,
      key,
      isMoneyIn,
      date,
      accountId,
    ]),
  );
}

const KEY_CONDITIONS = {
  exact: 'merchant_key = keys.value',
  // "!" follows the space, so the range holds the stem and the stem followed by more words.
  stem: "merchant_key >= keys.value AND merchant_key < keys.value || '!'",
};

/** The recent choices for each of `keys` that has any. */
export async function getPastChoices(
  db: Db,
  keys: readonly string[],
  match: keyof typeof KEY_CONDITIONS,
): Promise<Map<string, PastChoices>> {
  const selectAccountIds = (isMoneyIn: 0 | 1): string => `(
    SELECT json_group_array(account_id) FROM (
      SELECT account_id FROM merchant_choice
      WHERE is_money_in = ${isMoneyIn} AND ${KEY_CONDITIONS[match]}
      ORDER BY date DESC, id DESC LIMIT ${RECENT_CHOICE_COUNT}))`;
  const rows = await db.getAll<{ key: string; moneyInJson: string; moneyOutJson: string }>(
    `SELECT keys.value AS key, ${selectAccountIds(1)} AS moneyInJson,
       ${selectAccountIds(0)} AS moneyOutJson
     FROM json_each(?) AS keys
     WHERE EXISTS (
       SELECT 1 FROM merchant_choice WHERE is_money_in IN (0, 1) AND ${KEY_CONDITIONS[match]})`,
    [JSON.stringify([...new Set(keys)])],
  );
  return new Map(
    rows.map(({ key, moneyInJson, moneyOutJson }) => [
      key,
      {
        moneyInAccountIds: JSON.parse(moneyInJson) as number[],
        moneyOutAccountIds: JSON.parse(moneyOutJson) as number[],
      },
    ]),
  );
}
