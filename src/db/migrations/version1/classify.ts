export const CLASSIFY_SCHEMA = `
CREATE TABLE classify_rule (
  id INTEGER PRIMARY KEY,
  pattern TEXT NOT NULL CHECK (pattern <> ''),
  account_id INTEGER NOT NULL REFERENCES account
) STRICT;
`;
