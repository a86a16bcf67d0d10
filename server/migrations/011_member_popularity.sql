-- On the scale of a work's, for search.
ALTER TABLE users ADD popularity real GENERATED ALWAYS AS (10 * log(follower_count + 1)) STORED;
