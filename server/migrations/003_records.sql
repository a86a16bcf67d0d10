CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  work_id uuid NOT NULL REFERENCES works,
  rating real CHECK (rating BETWEEN 0.5 AND 5 AND rating * 2 = floor(rating * 2)),
  body text CHECK (char_length(body) BETWEEN 1 AND 100000),
  consumed_on date,
  spoiler boolean NOT NULL DEFAULT false,
  visibility text NOT NULL DEFAULT 'public' CHECK (visibility IN ('public', 'private')),
  hidden boolean NOT NULL DEFAULT false,
  published boolean GENERATED ALWAYS AS (visibility = 'public' AND NOT hidden) STORED,
  import_id uuid,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  CONSTRAINT posts_have_verdict CHECK (rating IS NOT NULL OR body IS NOT NULL)
);
CREATE INDEX posts_by_work ON posts (work_id, created_at, id) INCLUDE (author_id, published);
CREATE INDEX posts_by_work_author ON posts (work_id, author_id)
  INCLUDE (created_at, id, rating, published);
-- A member's records are filtered, counted and compared from these two, however scattered they lie.
CREATE INDEX posts_by_author ON posts (author_id, created_at, id)
  INCLUDE (work_id, rating, consumed_on, published);
CREATE INDEX posts_by_author_work ON posts (author_id, work_id, created_at DESC, id DESC)
  INCLUDE (rating, consumed_on, published);
-- The feeds choose their posts from these two alone, without reading the table.
CREATE INDEX feed_by_time ON posts (created_at, id) INCLUDE (author_id)
  WHERE published AND import_id IS NULL;
CREATE INDEX feed_by_author ON posts (author_id, created_at, id)
  WHERE published AND import_id IS NULL;

-- Published ratings, counted as they change, so that a much-rated work opens as fast as any other.
CREATE TABLE rating_tallies (
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  rating real NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (work_id, rating)
);

-- Whether the tallies leave a member out. The tallies job makes this follow `concealed`.
ALTER TABLE users ADD untallied boolean NOT NULL DEFAULT false;
-- Written with =, which the planner expects few rows to meet. With <> it would read them all.
CREATE INDEX users_to_tally ON users (id) WHERE untallied = NOT concealed;

CREATE FUNCTION tally_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  authors uuid[] := ARRAY(SELECT DISTINCT author_id FROM changed);
BEGIN
  PERFORM FROM users WHERE id = ANY (authors) FOR KEY SHARE;
  INSERT INTO rating_tallies AS tally
  SELECT work_id, rating, count(*) * TG_ARGV[0]::integer FROM changed
  WHERE published AND rating IS NOT NULL
    AND author_id NOT IN (SELECT id FROM users WHERE id = ANY (authors) AND untallied)
  GROUP BY work_id, rating ORDER BY work_id, rating
  ON CONFLICT (work_id, rating) DO UPDATE SET count = tally.count + excluded.count;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_inserts AFTER INSERT ON posts REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION tally_ratings('1');
CREATE TRIGGER tally_updates_in AFTER UPDATE ON posts REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION tally_ratings('1');
CREATE TRIGGER tally_updates_out AFTER UPDATE ON posts REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION tally_ratings('-1');
CREATE TRIGGER tally_deletes AFTER DELETE ON posts REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION tally_ratings('-1');

CREATE TABLE lists (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 100000),
  criterion text CHECK (char_length(criterion) BETWEEN 1 AND 100000),
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  hidden boolean NOT NULL DEFAULT false,
  published boolean GENERATED ALWAYS AS (visibility = 'public' AND NOT hidden) STORED,
  import_id uuid,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX lists_by_owner ON lists (owner_id, updated_at, id);

CREATE TABLE list_items (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  work_id uuid NOT NULL REFERENCES works,
  -- Positions run from 0 without gaps, so this check also holds a list to 500 works.
  position smallint NOT NULL CONSTRAINT list_items_fit CHECK (position BETWEEN 0 AND 499),
  note text CHECK (char_length(note) BETWEEN 1 AND 100000),
  -- Both come from the list, so that a work's page finds its lists without reading them all.
  owner_id uuid NOT NULL,
  added_at timestamptz(3) NOT NULL,
  PRIMARY KEY (work_id, list_id),
  UNIQUE (list_id, position) DEFERRABLE
);
CREATE INDEX list_items_by_work ON list_items (work_id, added_at, list_id);
CREATE INDEX list_items_by_work_owner ON list_items (work_id, owner_id) INCLUDE (added_at, list_id);

CREATE FUNCTION copy_from_list() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT owner_id, updated_at INTO NEW.owner_id, NEW.added_at FROM lists WHERE id = NEW.list_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_from_list BEFORE INSERT ON list_items FOR EACH ROW
  EXECUTE FUNCTION copy_from_list();

CREATE TABLE archive_entries (
  user_id uuid NOT NULL REFERENCES users,
  work_id uuid REFERENCES works,
  artist_id uuid REFERENCES artists,
  target_id uuid GENERATED ALWAYS AS (coalesce(work_id, artist_id)) STORED,
  kind text NOT NULL CHECK (kind IN ('liked', 'later', 'seen')),
  -- The filter of the Archive tab that shows it.
  shelf text GENERATED ALWAYS AS (
    CASE WHEN artist_id IS NOT NULL THEN 'artists' WHEN kind = 'liked' THEN 'works' ELSE kind END
  ) STORED,
  seen_on date[] NOT NULL DEFAULT '{}',
  visibility text NOT NULL DEFAULT 'public' CHECK (visibility IN ('public', 'private')),
  import_id uuid,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  PRIMARY KEY (user_id, target_id),
  CHECK (num_nonnulls(work_id, artist_id) = 1),
  CHECK (artist_id IS NULL OR kind = 'liked')
);
CREATE INDEX archive_by_shelf ON archive_entries (user_id, shelf, created_at, target_id);
CREATE INDEX archive_by_work ON archive_entries (work_id, created_at, user_id)
  WHERE work_id IS NOT NULL;
CREATE INDEX archive_by_artist ON archive_entries (artist_id, created_at, user_id)
  WHERE artist_id IS NOT NULL;

-- One plan serves every work and artist, so it is made for one with 200 rows, not for the average.
ALTER TABLE list_items ALTER work_id SET (n_distinct = -0.005);
ALTER TABLE archive_entries
  ALTER work_id SET (n_distinct = -0.005), ALTER artist_id SET (n_distinct = -0.005);

-- The taste page counts an artist once for a work, whatever their roles in it.
CREATE INDEX credits_by_work ON credits (work_id, artist_id);

-- Sends a new record of a merged work to the kept one. The lock waits for a running merge, which
-- holds its works FOR UPDATE, so no record can be left behind.
CREATE FUNCTION follow_merge() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  kept_id uuid;
BEGIN
  LOOP
    PERFORM FROM works WHERE id = NEW.work_id FOR KEY SHARE;
    SELECT merged_into INTO kept_id FROM works WHERE id = NEW.work_id;
    EXIT WHEN kept_id IS NULL;
    NEW.work_id := kept_id;
  END LOOP;
  RETURN NEW;
END $$;
CREATE TRIGGER follow_merge BEFORE INSERT ON posts FOR EACH ROW EXECUTE FUNCTION follow_merge();
CREATE TRIGGER follow_merge BEFORE INSERT ON list_items FOR EACH ROW EXECUTE FUNCTION follow_merge();
CREATE TRIGGER follow_merge BEFORE INSERT ON archive_entries FOR EACH ROW
  WHEN (NEW.work_id IS NOT NULL) EXECUTE FUNCTION follow_merge();
