-- The uploaded file is never stored. What it says waits here until it is applied.
-- No work, post or list id below is a foreign key: these rows are history, and outlive them.

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  service text NOT NULL,
  file_name text NOT NULL,
  state text NOT NULL DEFAULT 'matching'
    CHECK (state IN ('matching', 'ready', 'applying', 'done', 'undone', 'failed')),
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('public', 'private')),
  row_count integer NOT NULL,
  skipped_count integer NOT NULL,
  title_count integer NOT NULL DEFAULT 0,
  -- How far matching, and then applying, has come.
  titles_done integer NOT NULL DEFAULT 0,
  failures smallint NOT NULL DEFAULT 0,
  -- The number of titles by outcome, and the tallies of the preview and of what was really added.
  outcomes jsonb,
  planned jsonb,
  added jsonb,
  artists json,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX imports_by_user ON imports (user_id, created_at, id);

ALTER TABLE posts ADD FOREIGN KEY (import_id) REFERENCES imports;
ALTER TABLE lists ADD FOREIGN KEY (import_id) REFERENCES imports;
ALTER TABLE archive_entries ADD FOREIGN KEY (import_id) REFERENCES imports;
CREATE INDEX posts_by_import ON posts (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX lists_by_import ON lists (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX archive_by_import ON archive_entries (import_id) WHERE import_id IS NOT NULL;

CREATE TABLE import_titles (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  number integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  title json NOT NULL,
  -- Null once they are applied.
  facts json,
  outcome text CHECK (outcome IN ('matched', 'added', 'unsure')),
  candidates uuid[] NOT NULL DEFAULT '{}',
  work_id uuid,
  -- Stands for a work that is yet to be added. Titles with one subject are applied together.
  stand_in uuid,
  subject uuid GENERATED ALWAYS AS (coalesce(work_id, stand_in)) STORED,
  PRIMARY KEY (import_id, number)
);
CREATE INDEX import_titles_waiting ON import_titles (import_id, subject, number)
  WHERE facts IS NOT NULL;

CREATE TABLE import_lists (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  number integer NOT NULL,
  keys text[] NOT NULL,
  list json NOT NULL,
  PRIMARY KEY (import_id, number)
);

CREATE TABLE import_skips (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  number integer NOT NULL,
  skip json NOT NULL,
  PRIMARY KEY (import_id, number)
);

-- A receipt says what an import made or added to. It stays when the member edits or deletes the
-- record, so that no later import brings it in again. `stamp` is when the record had last changed
-- by then, and `private` is whether it was private at its source.

CREATE TABLE post_receipts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  post_id uuid NOT NULL,
  work_id uuid NOT NULL,
  rating real,
  body_hash text,
  consumed_on date,
  posted_at timestamptz(3),
  -- The fields that it filled in on an earlier import's post.
  filled text[] NOT NULL,
  private boolean NOT NULL,
  stamp timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, import_id)
);
CREATE INDEX post_receipts_by_work ON post_receipts (import_id, work_id);

CREATE TABLE entry_receipts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  target_id uuid NOT NULL,
  kind text NOT NULL,
  seen_on date[] NOT NULL,
  private boolean NOT NULL,
  stamp timestamptz(3) NOT NULL
);
CREATE INDEX entry_receipts_by_target ON entry_receipts (import_id, target_id);

CREATE TABLE list_receipts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  list_id uuid NOT NULL,
  keys text[] NOT NULL,
  part integer NOT NULL,
  private boolean NOT NULL,
  stamp timestamptz(3) NOT NULL,
  PRIMARY KEY (import_id, list_id)
);

CREATE TABLE item_receipts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  list_number integer NOT NULL,
  source_row integer NOT NULL,
  work_id uuid NOT NULL,
  -- An item waits here with its note until all works are known, and then gets its list.
  note text,
  list_id uuid,
  PRIMARY KEY (import_id, list_number, source_row)
);
CREATE INDEX item_receipts_by_list ON item_receipts (list_id, work_id);
