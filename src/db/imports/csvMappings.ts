import type { CsvMapping, SavedCsvMapping } from '../../domain/imports/csvMapping';
import type { Db } from '../Db';
import { findRow } from '../queries';

export async function findCsvMapping(db: Db, accountId: number): Promise<SavedCsvMapping | null> {
  const row = await findRow<{ layoutKey: string; mappingJson: string }>(
    db,
    'SELECT layout_key AS layoutKey, mapping_json AS mappingJson FROM csv_mapping WHERE account_id = ?',
    [accountId],
  );
  return row && { layoutKey: row.layoutKey, mapping: JSON.parse(row.mappingJson) as CsvMapping };
}

export function saveCsvMapping(db: Db, accountId: number, saved: SavedCsvMapping): Promise<void> {
  return db.run(
    `INSERT INTO csv_mapping (account_id, layout_key, mapping_json) VALUES (?1, ?2, ?3)
     ON CONFLICT (account_id) DO UPDATE SET layout_key = ?2, mapping_json = ?3`,
    [accountId, saved.layoutKey, JSON.stringify(saved.mapping)],
  );
}
