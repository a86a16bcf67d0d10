CREATE TABLE dismissals (
  user_id uuid NOT NULL REFERENCES users,
  work_id uuid NOT NULL REFERENCES works,
  PRIMARY KEY (user_id, work_id)
);
CREATE INDEX dismissals_by_work ON dismissals (work_id);
CREATE TRIGGER follow_merge BEFORE INSERT ON dismissals FOR EACH ROW EXECUTE FUNCTION follow_merge();

-- The recommendations job fills the next two tables. They have no foreign keys, whose locks would
-- make a merge wait for the job.

-- The works of one type that members recorded around a work.
CREATE TABLE work_neighbours (
  work_id uuid NOT NULL,
  type text NOT NULL,
  -- How many members recorded the work itself.
  members integer NOT NULL,
  neighbour_ids uuid[] NOT NULL,
  weights real[] NOT NULL,
  PRIMARY KEY (work_id, type)
) WITH (toast_tuple_target = 8160);

CREATE TABLE popular_works (
  chart text NOT NULL CHECK (chart IN ('most liked', 'this week')),
  type text NOT NULL,
  work_id uuid NOT NULL,
  members integer NOT NULL,
  PRIMARY KEY (chart, members, work_id)
);

CREATE INDEX archive_by_time ON archive_entries (created_at)
  WHERE visibility = 'public' AND import_id IS NULL;

-- What a work's own title says of where it comes from. Chinese and Japanese titles can look alike.
CREATE FUNCTION title_script(title text, original_title text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN CASE
  WHEN coalesce(original_title, title) ~ '[\uAC00-\uD7A3]' THEN 'hangul'
  WHEN coalesce(original_title, title) ~ '[\u3041-\u30FF\u4E00-\u9FFF]' THEN 'han'
  WHEN original_title <> title THEN 'translated'
  ELSE 'plain'
END;

-- A shelf holds the works of one genre, type and script, by popularity. A work stands on the
-- shelves of its first three genres.
CREATE VIEW shelved_works AS
  SELECT genres[1] AS genre, type, title_script(title, original_title) AS script, popularity, id FROM works
  UNION ALL SELECT genres[2], type, title_script(title, original_title), popularity, id FROM works
  UNION ALL SELECT genres[3], type, title_script(title, original_title), popularity, id FROM works;
CREATE INDEX works_by_first_genre
  ON works ((genres[1]), type, title_script(title, original_title), popularity, id)
  WHERE genres[1] IS NOT NULL;
CREATE INDEX works_by_second_genre
  ON works ((genres[2]), type, title_script(title, original_title), popularity, id)
  WHERE genres[2] IS NOT NULL;
CREATE INDEX works_by_third_genre
  ON works ((genres[3]), type, title_script(title, original_title), popularity, id)
  WHERE genres[3] IS NOT NULL;
