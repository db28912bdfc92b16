export const PLANNING_SCHEMA = `
-- An amount holds from start_month until the account's next row.
CREATE TABLE budget_change (
  id INTEGER PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES account,
  start_month TEXT NOT NULL CHECK (start_month IS strftime('%Y-%m', start_month || '-01')),
  -- Null ends the budget.
  amount_cents INTEGER CHECK (amount_cents >= 0),
  UNIQUE (account_id, start_month)
) STRICT;

-- Recurring series are detected on demand; only the user's refusal of one is stored.
CREATE TABLE dismissed_series (
  id INTEGER PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES account,
  payee_key TEXT NOT NULL,
  -- One of its payments, which tells it from another series of the same payee.
  date TEXT NOT NULL,
  amount_cents INTEGER NOT NULL
) STRICT;
`;
