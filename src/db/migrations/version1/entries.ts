export const ENTRIES_SCHEMA = `
CREATE TABLE entry (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  description TEXT NOT NULL,
  search_text TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('standard', 'opening', 'valuation')),
  import_batch_id INTEGER REFERENCES import_batch,
  -- Debit minus credit of the lines on cash accounts; zero for an opening entry.
  cash_flow_cents INTEGER NOT NULL DEFAULT 0,
  -- What the household received (positive) or paid; zero without an income, expense or suspense line.
  movement_cents INTEGER NOT NULL DEFAULT 0,
  -- The sum of the debits.
  total_cents INTEGER NOT NULL DEFAULT 0,
  line_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
-- Covers the Journal's search and its totals.
CREATE INDEX entry_by_date ON entry (date, id, search_text, movement_cents, total_cents, line_count);
CREATE INDEX entry_typed ON entry (id) WHERE import_batch_id IS NULL AND kind = 'standard';
CREATE INDEX entry_opening ON entry (date) WHERE kind = 'opening';
CREATE INDEX entry_by_import_batch ON entry (import_batch_id, date)
  WHERE import_batch_id IS NOT NULL;

CREATE TABLE entry_line (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  entry_id INTEGER NOT NULL REFERENCES entry,
  account_id INTEGER NOT NULL REFERENCES account,
  -- A copy of the entry's date, so that one index answers queries by account and period.
  date TEXT NOT NULL,
  debit_cents INTEGER NOT NULL,
  credit_cents INTEGER NOT NULL,
  CHECK (min(debit_cents, credit_cents) = 0 AND max(debit_cents, credit_cents) > 0)
) STRICT;
CREATE INDEX entry_line_by_entry ON entry_line (entry_id);
CREATE INDEX entry_line_by_account
  ON entry_line (account_id, date, entry_id, debit_cents, credit_cents);
`;
