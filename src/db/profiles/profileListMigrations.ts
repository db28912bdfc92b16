const VERSION_1 = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    db_file TEXT NOT NULL UNIQUE,
    language TEXT NOT NULL,
    theme TEXT NOT NULL,
    biometric INTEGER NOT NULL,
    tour_done INTEGER NOT NULL,
    auto_lock_seconds INTEGER NOT NULL,
    hide_amounts INTEGER NOT NULL,
    block_screen_capture INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    last_opened_at TEXT NOT NULL,
    last_password_at TEXT NOT NULL,
    last_backup_at TEXT,
    revision INTEGER NOT NULL,
    backup_revision INTEGER NOT NULL
  ) STRICT;

  -- The only files that the app may delete: unfinished, temporary, replaced or deleted databases.
  CREATE TABLE disposable_file (db_file TEXT PRIMARY KEY) STRICT;
`;

/** A released migration never changes: append a new one. */
export const PROFILE_LIST_MIGRATIONS: readonly string[] = [VERSION_1];
