export const IMPORTS_SCHEMA = `
CREATE TABLE import_batch (
  id INTEGER PRIMARY KEY,
  file_name TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('ofx', 'csv')),
  account_id INTEGER NOT NULL REFERENCES account,
  imported_at TEXT NOT NULL,
  row_count INTEGER NOT NULL,
  skipped_duplicate_count INTEGER NOT NULL,
  -- The bank's own number, by which a later statement finds its account.
  account_number TEXT
) STRICT;

CREATE TABLE csv_mapping (
  id INTEGER PRIMARY KEY,
  account_id INTEGER NOT NULL UNIQUE REFERENCES account,
  layout_key TEXT NOT NULL,
  -- A CsvMapping, which is only ever read whole.
  mapping_json TEXT NOT NULL CHECK (json_valid(mapping_json))
) STRICT;

-- A statement row as the bank wrote it. It never changes, so an edited entry still matches it.
CREATE TABLE bank_row (
  -- The id of the bank line that holds this identity.
  id INTEGER PRIMARY KEY REFERENCES entry_line,
  import_batch_id INTEGER NOT NULL REFERENCES import_batch,
  account_id INTEGER NOT NULL REFERENCES account,
  date TEXT NOT NULL,
  amount_cents INTEGER NOT NULL,
  description TEXT NOT NULL,
  fit_id TEXT,
  hash TEXT NOT NULL,
  -- The line was in the books before the import.
  is_linked INTEGER NOT NULL CHECK (is_linked IN (0, 1)),
  -- A copy of the line's date, so that an index finds the lines that the bank dates differently.
  line_date TEXT NOT NULL
) STRICT;
CREATE INDEX bank_row_by_account ON bank_row (account_id, date);
CREATE INDEX bank_row_by_import_batch ON bank_row (import_batch_id, date);
CREATE INDEX bank_row_linked ON bank_row (import_batch_id) WHERE is_linked;
CREATE INDEX bank_row_redated ON bank_row (account_id, date, line_date) WHERE line_date <> date;

CREATE TRIGGER entry_line_update_bank_row AFTER UPDATE OF date ON entry_line
WHEN OLD.date <> NEW.date BEGIN
  UPDATE bank_row SET line_date = NEW.date WHERE id = NEW.id;
END;
`;
