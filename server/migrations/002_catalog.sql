CREATE TABLE works (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('film', 'series', 'music', 'book')),
  title text NOT NULL,
  original_title text,
  alt_titles text[] NOT NULL DEFAULT '{}',
  release_year smallint,
  -- Its credits other than cast as one line, so that a card needs no join.
  creator text,
  genres text[] NOT NULL DEFAULT '{}',
  description text,
  artwork_url text,
  popularity real NOT NULL DEFAULT 0 CHECK (popularity BETWEEN 0 AND 100),
  source text NOT NULL CHECK (source IN ('bundled', 'member')),
  -- The fields that an operator's file gave, which the bundled catalog leaves alone.
  operator_fields text[] NOT NULL DEFAULT '{}',
  created_by uuid REFERENCES users,
  -- Only imports know of it, so listing it could give away a private record.
  imported boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  -- Always a kept work: a merge repoints the works that were merged into its duplicate.
  merged_into uuid REFERENCES works CHECK (merged_into <> id)
);
CREATE INDEX works_by_adder ON works (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX works_by_kept_work ON works (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX works_by_popularity ON works (popularity, id);
CREATE INDEX works_by_type_popularity ON works (type, popularity, id);

CREATE TABLE artists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  alt_names text[] NOT NULL DEFAULT '{}',
  image_url text,
  birth_year smallint,
  birth_place text,
  bio text,
  source text NOT NULL CHECK (source IN ('bundled', 'member')),
  operator_fields text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE credits (
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  position smallint NOT NULL,
  artist_id uuid NOT NULL REFERENCES artists,
  role text NOT NULL,
  PRIMARY KEY (work_id, position)
);
CREATE INDEX credits_by_artist ON credits (artist_id, work_id);

-- The sameNameKey of every title and name. A key can be too long for a B-tree.
CREATE TABLE work_keys (
  key text NOT NULL,
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE
);
CREATE INDEX ON work_keys USING hash (key);
CREATE INDEX ON work_keys (work_id);

CREATE TABLE artist_keys (
  key text NOT NULL,
  artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE
);
CREATE INDEX ON artist_keys USING hash (key);
CREATE INDEX ON artist_keys (artist_id);

-- Such as ('imdb', 'tt6751668'). Sources do give one id to two works.
CREATE TABLE work_external_ids (
  scheme text COLLATE "C",
  value text COLLATE "C",
  work_id uuid REFERENCES works ON DELETE CASCADE,
  PRIMARY KEY (value, scheme, work_id)
);
CREATE INDEX ON work_external_ids (work_id);

CREATE TABLE artist_external_ids (
  scheme text COLLATE "C",
  value text COLLATE "C",
  artist_id uuid REFERENCES artists ON DELETE CASCADE,
  PRIMARY KEY (value, scheme, artist_id)
);
CREATE INDEX ON artist_external_ids (artist_id);

-- The id of each catalog line that has described a record.
CREATE TABLE work_line_ids (
  line_id text COLLATE "C" PRIMARY KEY,
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE
);
CREATE INDEX ON work_line_ids (work_id);

CREATE TABLE artist_line_ids (
  line_id text COLLATE "C" PRIMARY KEY,
  artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE
);
CREATE INDEX ON artist_line_ids (artist_id);

-- One row: the SHA-256 of the bundled catalog that was loaded last.
CREATE TABLE bundled_catalog (digest text);
INSERT INTO bundled_catalog DEFAULT VALUES;

-- Whoever adds a work or an artist first locks the row for its name. An import takes thousands of
-- these at once, which is more than advisory locks allow.
CREATE UNLOGGED TABLE name_locks (hash bigint PRIMARY KEY);
