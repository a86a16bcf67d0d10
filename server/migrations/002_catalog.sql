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
  source text NOT NULL CHECK (source IN ('bundled', 'member'))
);

CREATE TABLE credits (
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  position smallint NOT NULL,
  artist_id uuid NOT NULL REFERENCES artists,
  role text NOT NULL,
  PRIMARY KEY (work_id, position)
);
CREATE INDEX credits_by_artist ON credits (artist_id, work_id);
