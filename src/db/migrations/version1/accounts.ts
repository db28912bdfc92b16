export const ACCOUNTS_SCHEMA = `
CREATE TABLE ledger_setting (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency_code TEXT NOT NULL CHECK (length(currency_code) = 3),
  currency_exponent INTEGER NOT NULL CHECK (currency_exponent IN (0, 2, 3)),
  fiscal_year_start_month INTEGER NOT NULL CHECK (fiscal_year_start_month BETWEEN 1 AND 12)
) STRICT;

CREATE TABLE bank (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> '')
) STRICT;

CREATE TABLE account (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  code TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (code <> ''),
  custom_name TEXT CHECK (custom_name <> ''),
  seed_key TEXT UNIQUE,
  type TEXT NOT NULL CHECK (type IN ('asset', 'liability', 'equity', 'income', 'expense')),
  parent_id INTEGER,
  bank_id INTEGER REFERENCES bank,
  is_cash INTEGER NOT NULL CHECK (is_cash IN (0, 1)),
  is_archived INTEGER NOT NULL DEFAULT 0 CHECK (is_archived IN (0, 1)),
  role TEXT UNIQUE,
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  CHECK (custom_name IS NOT NULL OR seed_key IS NOT NULL),
  CHECK (NOT is_cash OR type = 'asset'),
  CHECK (role IS NULL OR NOT is_archived),
  UNIQUE (id, type),
  FOREIGN KEY (parent_id, type) REFERENCES account (id, type)
) STRICT;

CREATE TABLE known_balance (
  id INTEGER PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES account,
  date TEXT NOT NULL,
  balance_cents INTEGER NOT NULL,
  -- Set for a balance typed for the current day: later entries typed on that day come after it.
  last_entry_id INTEGER,
  -- Set for a balance that goes when this import is deleted.
  import_batch_id INTEGER REFERENCES import_batch,
  is_opening INTEGER NOT NULL CHECK (is_opening IN (0, 1))
) STRICT;
CREATE UNIQUE INDEX known_balance_opening ON known_balance (account_id) WHERE is_opening;
`;
