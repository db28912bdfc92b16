export const FIXED_ASSETS_SCHEMA = `
CREATE TABLE fixed_asset (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (name <> ''),
  kind TEXT NOT NULL CHECK (kind IN ('housing', 'vehicle', 'other')),
  acquired_on TEXT NOT NULL,
  cost_cents INTEGER NOT NULL CHECK (cost_cents >= 0),
  account_id INTEGER NOT NULL UNIQUE REFERENCES account,
  added_on TEXT NOT NULL
) STRICT;

CREATE TABLE asset_valuation (
  id INTEGER PRIMARY KEY,
  fixed_asset_id INTEGER NOT NULL REFERENCES fixed_asset,
  date TEXT NOT NULL,
  value_cents INTEGER NOT NULL CHECK (value_cents >= 0),
  -- Null while the account already stands at value_cents.
  entry_id INTEGER UNIQUE REFERENCES entry,
  -- A sale is the last valuation, at the sale price.
  is_sale INTEGER NOT NULL CHECK (is_sale IN (0, 1)),
  proceeds_entry_id INTEGER UNIQUE REFERENCES entry,
  UNIQUE (fixed_asset_id, date, is_sale)
) STRICT;
`;
