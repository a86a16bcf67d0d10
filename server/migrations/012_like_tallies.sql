-- Likes, counted as they change, so that a much-liked post shows as fast as any other.
CREATE TABLE like_tallies (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  count integer NOT NULL
);

CREATE FUNCTION tally_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO like_tallies AS tally SELECT post_id, count(*) FROM changed GROUP BY post_id
    ON CONFLICT (post_id) DO UPDATE SET count = tally.count + excluded.count;
  ELSE
    UPDATE like_tallies tally SET count = tally.count - gone.count
    FROM (SELECT post_id, count(*) FROM changed GROUP BY post_id) gone WHERE tally.post_id = gone.post_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_inserts AFTER INSERT ON likes REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION tally_likes();
CREATE TRIGGER tally_deletes AFTER DELETE ON likes REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION tally_likes();

-- After the triggers, whose lock keeps other servers from adding a like in between.
INSERT INTO like_tallies SELECT post_id, count(*) FROM likes GROUP BY post_id;
