const LOCKED_THROUGH_DATE = '(SELECT max(end_date) FROM fiscal_year WHERE locked_at IS NOT NULL)';
const REFUSE_CHANGE = "BEGIN SELECT RAISE(ABORT, 'yearLocked'); END;";

function buildLockTriggers(table: string): string {
  return `
CREATE TRIGGER ${table}_insert_lock BEFORE INSERT ON ${table}
WHEN NEW.date <= ${LOCKED_THROUGH_DATE} ${REFUSE_CHANGE}
CREATE TRIGGER ${table}_update_lock BEFORE UPDATE ON ${table}
WHEN min(OLD.date, NEW.date) <= ${LOCKED_THROUGH_DATE} ${REFUSE_CHANGE}
CREATE TRIGGER ${table}_delete_lock BEFORE DELETE ON ${table}
WHEN OLD.date <= ${LOCKED_THROUGH_DATE} ${REFUSE_CHANGE}`;
}

export const FISCAL_YEARS_SCHEMA = `
CREATE TABLE fiscal_year (
  -- The calendar year of start_date.
  id INTEGER PRIMARY KEY,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  locked_at TEXT
) STRICT;
CREATE INDEX fiscal_year_locked ON fiscal_year (end_date) WHERE locked_at IS NOT NULL;
${buildLockTriggers('entry')}
${buildLockTriggers('entry_line')}
CREATE TRIGGER account_update_lock BEFORE UPDATE OF type, is_cash ON account
WHEN (OLD.type <> NEW.type OR OLD.is_cash <> NEW.is_cash) AND EXISTS (
  SELECT 1 FROM entry_line WHERE account_id = OLD.id AND date <= ${LOCKED_THROUGH_DATE}
) ${REFUSE_CHANGE}
`;
