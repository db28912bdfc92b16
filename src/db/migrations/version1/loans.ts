export const LOANS_SCHEMA = `
CREATE TABLE loan (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (name <> ''),
  principal_cents INTEGER NOT NULL CHECK (principal_cents > 0),
  annual_rate_pct REAL NOT NULL CHECK (annual_rate_pct BETWEEN 0 AND 100),
  term_months INTEGER NOT NULL CHECK (term_months BETWEEN 1 AND 600),
  start_date TEXT NOT NULL,
  account_id INTEGER NOT NULL UNIQUE REFERENCES account,
  paying_account_id INTEGER NOT NULL REFERENCES account,
  insurance_cents INTEGER NOT NULL CHECK (insurance_cents >= 0),
  added_on TEXT NOT NULL,
  -- Entries typed on added_on with a higher id come after the known balance.
  last_entry_id INTEGER NOT NULL,
  -- The schedule on added_on, stored so that no command has to rebuild it for the opening entry.
  known_balance_cents INTEGER NOT NULL DEFAULT 0,
  known_period_count INTEGER NOT NULL DEFAULT 0
) STRICT;

-- The entry that pays an instalment.
CREATE TABLE loan_payment (
  id INTEGER PRIMARY KEY,
  loan_id INTEGER NOT NULL REFERENCES loan,
  period INTEGER NOT NULL,
  entry_id INTEGER NOT NULL UNIQUE REFERENCES entry,
  UNIQUE (loan_id, period)
) STRICT;

CREATE TABLE loan_revision (
  id INTEGER PRIMARY KEY,
  loan_id INTEGER NOT NULL REFERENCES loan,
  kind TEXT NOT NULL CHECK (kind IN ('earlyRepayment', 'rateChange')),
  date TEXT NOT NULL,
  amount_cents INTEGER CHECK (amount_cents > 0),
  effect TEXT CHECK (effect IN ('shorterTerm', 'lowerPayment')),
  annual_rate_pct REAL CHECK (annual_rate_pct BETWEEN 0 AND 100),
  -- Null for a rate change, and for a repayment made before the books begin.
  entry_id INTEGER UNIQUE REFERENCES entry,
  CHECK (iif(kind = 'rateChange', annual_rate_pct NOTNULL, amount_cents NOTNULL AND effect NOTNULL))
) STRICT;
`;
