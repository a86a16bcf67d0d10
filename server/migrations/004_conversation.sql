CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_by_user ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id) INCLUDE (author_id, hidden);
CREATE INDEX comments_by_author ON comments (author_id);

-- A row outlives the follow or like behind it and shows only while that stands, so doing it again
-- does not notify again.
CREATE TABLE activity (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users,
  actor_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('follow', 'like', 'comment')),
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  unread boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  UNIQUE NULLS NOT DISTINCT (actor_id, recipient_id, post_id, comment_id)
);
CREATE INDEX activity_by_recipient ON activity (recipient_id, created_at, id);
CREATE INDEX activity_unread ON activity (recipient_id) WHERE unread;
CREATE INDEX activity_by_post ON activity (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX activity_by_comment ON activity (comment_id) WHERE comment_id IS NOT NULL;
