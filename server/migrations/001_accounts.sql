-- Times are kept to the millisecond, so that a paging cursor survives JSON.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  -- Null before Onboarding and after erasure.
  handle text UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 50),
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
  avatar_url text,
  favourite_genres text[] NOT NULL DEFAULT '{}',
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'deletion_requested', 'deleted')),
  hidden boolean NOT NULL DEFAULT false,
  -- Nobody else sees a concealed member, or anything they made.
  concealed boolean GENERATED ALWAYS AS (hidden OR status = 'deletion_requested') STORED,
  follower_count integer NOT NULL DEFAULT 0,
  erase_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK ((email IS NULL) = (status = 'deleted'))
);
CREATE INDEX users_concealed ON users (id) WHERE concealed;
CREATE INDEX users_by_erasure ON users (erase_at, id) WHERE erase_at IS NOT NULL;

-- A row is written before its file and deleted after it, so no crash leaves a file unaccounted for.
CREATE TABLE avatars (
  url text PRIMARY KEY,
  -- Null once it is discarded, and waits for its file to be removed.
  user_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, url)
);
ALTER TABLE users ADD FOREIGN KEY (id, avatar_url) REFERENCES avatars (user_id, url);

CREATE TABLE email_codes (
  request_id uuid PRIMARY KEY,
  email text NOT NULL,
  -- Set when the code proves a member's new address, and null when it signs in.
  user_id uuid REFERENCES users,
  code_hmac bytea NOT NULL,
  tries smallint NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Unlogged, since a crash that forgets these counts harms nobody.
CREATE UNLOGGED TABLE rate_windows (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  ends_at timestamptz(3) NOT NULL
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  followee_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CONSTRAINT follows_another CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_followee ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_by_follower ON follows (follower_id, created_at, followee_id);

CREATE FUNCTION tally_followers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET follower_count = follower_count + CASE TG_OP WHEN 'INSERT' THEN n ELSE -n END
  FROM (SELECT followee_id, count(*) AS n FROM changed GROUP BY followee_id) change
  WHERE id = followee_id;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_inserts AFTER INSERT ON follows REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION tally_followers();
CREATE TRIGGER tally_deletes AFTER DELETE ON follows REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION tally_followers();

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CONSTRAINT blocks_another CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);
