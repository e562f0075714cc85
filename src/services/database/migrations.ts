import type { Database } from './database';

// A table of synced records has the columns `id`, `household_id` and `data`, which is the record
// as JSON. Its other columns are generated from `data`, for indexes.
const INITIAL_SCHEMA = `
  CREATE TABLE recipes (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    household_id TEXT,
    created_at REAL AS (unixepoch(data ->> 'createdAt', 'subsec')) STORED,
    photo_key TEXT AS (data ->> 'photoKey') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX recipes_by_scope ON recipes (household_id, created_at, id);
  CREATE INDEX recipes_with_photo ON recipes (created_at, id, photo_key) WHERE photo_key IS NOT NULL;

  CREATE TABLE recipe_tags (
    recipe_row_id INTEGER NOT NULL REFERENCES recipes ON DELETE CASCADE,
    tag TEXT NOT NULL COLLATE NOCASE,
    household_id TEXT,
    PRIMARY KEY (recipe_row_id, tag)
  ) WITHOUT ROWID;
  CREATE INDEX recipe_tags_by_scope ON recipe_tags (household_id, tag);

  -- The rowid is -recipes.row_id: results are newest first, and FTS5 is faster in ascending order.
  CREATE VIRTUAL TABLE recipe_search USING fts5 (
    trigrams, content = '', contentless_delete = 1,
    -- Splits on spaces only.
    tokenize = "unicode61 remove_diacritics 0 categories 'C* L* M* N* P* S*'"
  );
  -- FTS5 skips non-matching rows a page at a time, so small pages speed up multi-term queries.
  INSERT INTO recipe_search (recipe_search, rank) VALUES ('pgsz', 1000);
  CREATE TRIGGER delete_recipe_search_row AFTER DELETE ON recipes BEGIN
    DELETE FROM recipe_search WHERE rowid = -old.row_id;
  END;

  CREATE TABLE local_photos (
    recipe_id TEXT PRIMARY KEY,
    file_name TEXT NOT NULL,
    photo_key TEXT,
    failure_reason TEXT
  );
  CREATE INDEX local_photos_by_key ON local_photos (photo_key);

  CREATE TABLE plan_entries (
    id TEXT PRIMARY KEY,
    household_id TEXT,
    date TEXT AS (data ->> 'date') STORED,
    recipe_id TEXT AS (data ->> 'recipeId') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX plan_entries_by_scope ON plan_entries (household_id, date);

  CREATE TABLE shopping_items (
    id TEXT PRIMARY KEY,
    household_id TEXT,
    data TEXT NOT NULL
  );
  CREATE INDEX shopping_items_by_scope ON shopping_items (household_id);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_type TEXT NOT NULL,
    rejection_reason TEXT,
    mutation TEXT NOT NULL
  );
  CREATE INDEX rejected_outbox_entries ON outbox (sequence) WHERE rejection_reason IS NOT NULL;

  CREATE TABLE outbox_records (
    record_id TEXT NOT NULL,
    sequence INTEGER NOT NULL REFERENCES outbox ON DELETE CASCADE,
    PRIMARY KEY (record_id, sequence)
  ) WITHOUT ROWID;
  CREATE INDEX outbox_records_by_sequence ON outbox_records (sequence);

  CREATE TABLE server_copies (
    id TEXT PRIMARY KEY,
    household_id TEXT,
    data TEXT NOT NULL
  );

  CREATE TABLE removed_ids (id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE sync_cursors (
    scope_id TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL
  );

  CREATE TABLE notices (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    data TEXT NOT NULL UNIQUE
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );
`;

/** The schema's version is the number of applied migrations. Never change a released one. */
const MIGRATIONS = [INITIAL_SCHEMA];

export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.queryRows<{ user_version: number }>('PRAGMA user_version');
    for (const migration of MIGRATIONS.slice(row?.user_version)) {
      await transaction.executeScript(migration);
    }
    await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
