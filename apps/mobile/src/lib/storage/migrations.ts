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
  `
  -- A deletion that waits to be sent is now listed, under a topic of its own.
  UPDATE entries SET topic = 'deletions' WHERE topic IS NULL;

  -- A finished download is now marked apart from the cursor. With no cursor it runs once more, to learn what counted.
  UPDATE settings SET name = 'history-arrived-after' WHERE name = 'history-cursor' AND value = 'null';

  -- The day's note leaves the breakfast row for its own.
  INSERT INTO entries (owner, key, topic, at, accepted, unsent)
  SELECT owner, 'notes/' || (coalesce(unsent, accepted) ->> '$.item.date'), topic, at,
    json_remove(accepted, '$.item.eaten'),
    iif(unsent ->> '$.item.note' IS NULL, NULL, json_remove(unsent, '$.item.eaten'))
  FROM entries
  WHERE key LIKE 'meals/%/breakfast' AND coalesce(unsent ->> '$.item.note', accepted ->> '$.item.note') IS NOT NULL;

  -- One that was typed before its day had been downloaded waits for it, and its "not eaten" was only a default.
  UPDATE entries SET unsent = json_set(unsent, '$.hold', 'early')
  WHERE key LIKE 'notes/%' AND accepted IS NULL
    AND EXISTS (SELECT 1 FROM settings WHERE name = 'session')
    AND NOT EXISTS (SELECT 1 FROM settings WHERE name = 'history-arrived-after');
  DELETE FROM entries
  WHERE key LIKE 'meals/%/breakfast' AND NOT unsent ->> '$.item.eaten'
    AND at IN (SELECT at FROM entries WHERE unsent ->> 'hold' = 'early');

  UPDATE entries SET accepted = json_remove(accepted, '$.item.note'), unsent = json_remove(unsent, '$.item.note')
  WHERE key LIKE 'meals/%'
  `,
]
