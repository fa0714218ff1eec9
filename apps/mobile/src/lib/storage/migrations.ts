/** `PRAGMA user_version` counts how many have run. Add new ones at the end; never change one that has shipped. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    scope TEXT NOT NULL CHECK (scope IN ('install', 'account')),
    value TEXT NOT NULL
  );

  -- A row is both a record and its place in the queue: "accepted" is what the service holds, "unsent" the change
  -- that waits for it. "topic" and "at" describe whichever of the two is shown; "topic" is null once deleted.
  CREATE TABLE entries (
    owner TEXT NOT NULL,
    key TEXT NOT NULL,
    topic TEXT,
    at REAL NOT NULL,
    accepted TEXT,
    unsent TEXT,
    PRIMARY KEY (owner, key)
  );
  CREATE INDEX entries_by_time ON entries (owner, topic, at);
  CREATE INDEX entries_unsent ON entries (owner, at) WHERE unsent IS NOT NULL;

  CREATE TABLE refusals (
    owner TEXT NOT NULL,
    key TEXT NOT NULL,
    entry TEXT NOT NULL,
    message TEXT NOT NULL,
    PRIMARY KEY (owner, key)
  )
  `,
]
