export const CLASSIFY_SCHEMA = `
CREATE TABLE classify_rule (
  id INTEGER PRIMARY KEY,
  pattern TEXT NOT NULL CHECK (pattern <> ''),
  account_id INTEGER NOT NULL REFERENCES account,
  is_merchant_only INTEGER NOT NULL DEFAULT 0 CHECK (is_merchant_only IN (0, 1))
) STRICT;

-- The account that each classified entry went to, so that a suggestion reads a few rows of an index.
CREATE TABLE merchant_choice (
  id INTEGER PRIMARY KEY REFERENCES entry,
  merchant_key TEXT NOT NULL,
  is_money_in INTEGER NOT NULL CHECK (is_money_in IN (0, 1)),
  date TEXT NOT NULL,
  -- No foreign key: a past choice must not prevent deleting the account.
  account_id INTEGER NOT NULL
) STRICT;
CREATE INDEX merchant_choice_by_key ON merchant_choice (is_money_in, merchant_key, date);

CREATE TABLE transfer_pair (
  id INTEGER PRIMARY KEY,
  outgoing_entry_id INTEGER NOT NULL UNIQUE REFERENCES entry,
  incoming_entry_id INTEGER NOT NULL UNIQUE REFERENCES entry
) STRICT;

CREATE TABLE declined_transfer (
  id INTEGER PRIMARY KEY,
  outgoing_entry_id INTEGER NOT NULL REFERENCES entry,
  incoming_entry_id INTEGER NOT NULL REFERENCES entry
) STRICT;
CREATE INDEX declined_transfer_by_outgoing_entry ON declined_transfer (outgoing_entry_id);
CREATE INDEX declined_transfer_by_incoming_entry ON declined_transfer (incoming_entry_id);
`;
