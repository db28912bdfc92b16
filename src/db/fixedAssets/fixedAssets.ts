import type { IsoDate } from '../../domain/dates';
import type {
  AssetLine,
  FixedAsset,
  FixedAssetFields,
  Valuation,
} from '../../domain/fixedAssets/fixedAssets';
import type { Db, SqlValue } from '../Db';
import { insertRow, updateRow } from '../queries';

type AssetRow = Omit<FixedAsset, 'valuations' | 'lines'> & { valuations: string; lines: string };

/** Oldest first, with one statement, because every command reads them. */
export async function listFixedAssets(db: Db): Promise<FixedAsset[]> {
  const rows = await db.getAll<AssetRow>(
    `SELECT id, name, kind, acquired_on AS acquiredOn, cost_cents AS costCents,
       account_id AS accountId, added_on AS addedOn,
       (SELECT json_group_array(json_object('id', id, 'date', date, 'valueCents', value_cents,
          'entryId', entry_id, 'isSale', json(iif(is_sale, 'true', 'false')),
          'proceedsEntryId', proceeds_entry_id) ORDER BY date, is_sale)
        FROM asset_valuation WHERE fixed_asset_id = fixed_asset.id) AS valuations,
       (SELECT json_group_array(json_object('entryId', e.id, 'entryKind', e.kind, 'date', l.date,
          'netCents', l.debit_cents - l.credit_cents) ORDER BY l.date, e.id)
        FROM entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
        WHERE l.account_id = fixed_asset.account_id) AS lines
     FROM fixed_asset ORDER BY acquired_on, id`,
  );
  return rows.map((row) => ({
    ...row,
    valuations: JSON.parse(row.valuations) as Valuation[],
    lines: JSON.parse(row.lines) as AssetLine[],
  }));
}

export function insertFixedAsset(
  db: Db,
  fields: FixedAssetFields,
  origin: { accountId: number; addedOn: IsoDate },
): Promise<number> {
  return insertRow(db, 'fixed_asset', {
    ...toAssetRow(fields),
    account_id: origin.accountId,
    added_on: origin.addedOn,
  });
}

export function rewriteFixedAsset(db: Db, id: number, fields: FixedAssetFields): Promise<void> {
  return updateRow(db, 'fixed_asset', id, toAssetRow(fields));
}

export async function deleteFixedAssetById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM fixed_asset WHERE id = ?', [id]);
}

/** Replaces the value of the asset's valuation of the same date, if there is one. */
export async function saveValuation(
  db: Db,
  fixedAssetId: number,
  { date, valueCents, isSale, proceedsEntryId }: Omit<Valuation, 'id' | 'entryId'>,
): Promise<void> {
  await db.run(
    `INSERT INTO asset_valuation (fixed_asset_id, date, value_cents, is_sale, proceeds_entry_id)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (fixed_asset_id, date, is_sale) DO UPDATE SET value_cents = excluded.value_cents`,
    [fixedAssetId, date, valueCents, Number(isSale), proceedsEntryId],
  );
}

export function setValuationEntry(db: Db, id: number, entryId: number | null): Promise<void> {
  return updateRow(db, 'asset_valuation', id, { entry_id: entryId });
}

export async function deleteValuationById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM asset_valuation WHERE id = ?', [id]);
}

function toAssetRow(fields: FixedAssetFields): Record<string, SqlValue> {
  return {
    name: fields.name,
    kind: fields.kind,
    acquired_on: fields.acquiredOn,
    cost_cents: fields.costCents,
  };
}
