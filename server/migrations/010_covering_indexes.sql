-- A filter that little passes goes through a member's whole history. With these, it reads no work,
-- and only the posts that have text.
CREATE INDEX works_by_type_year ON works (type, release_year, id);
CREATE INDEX posts_with_text ON posts (author_id) WHERE body IS NOT NULL;
DROP INDEX search_genres_by_work;
CREATE INDEX search_genres_by_work ON search_genres (work_id, genre);

-- The people whom a viewer follows are sought among the recent archivers, or else one by one.
DROP INDEX archive_by_work, archive_by_artist;
CREATE INDEX archive_by_work ON archive_entries (work_id, created_at, user_id)
  INCLUDE (kind, visibility) WHERE work_id IS NOT NULL;
CREATE INDEX archive_by_artist ON archive_entries (artist_id, created_at, user_id)
  INCLUDE (kind, visibility) WHERE artist_id IS NOT NULL;
CREATE INDEX archive_by_work_member ON archive_entries (work_id, user_id)
  INCLUDE (created_at, kind, visibility) WHERE work_id IS NOT NULL;
CREATE INDEX archive_by_artist_member ON archive_entries (artist_id, user_id)
  INCLUDE (created_at, kind, visibility) WHERE artist_id IS NOT NULL;
