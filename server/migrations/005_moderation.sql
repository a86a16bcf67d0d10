-- A target has no foreign key, since a report outlives the post, list or comment that it is about.
CREATE DOMAIN report_target AS text CHECK (VALUE IN ('post', 'list', 'user', 'comment', 'work'));

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after erasure, on a report that stays so that its Hide can still be undone.
  reporter_id uuid REFERENCES users,
  target_type report_target NOT NULL,
  target_id uuid NOT NULL,
  -- The member with whom the target is erased. A work has none.
  owner_id uuid REFERENCES users,
  reason text NOT NULL CHECK (char_length(reason) <= 500),
  state text NOT NULL CHECK (state IN ('open', 'hidden', 'dismissed')),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (target_id, target_type, reporter_id),
  CONSTRAINT reports_another CHECK (reporter_id <> owner_id)
);
CREATE INDEX reports_by_state ON reports (state, created_at, id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_owner ON reports (owner_id);

CREATE TABLE moderation_log (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users,
  action text NOT NULL CHECK (action IN ('hide', 'unhide', 'dismiss', 'reopen', 'correct', 'merge')),
  target_type report_target NOT NULL,
  target_id uuid,
  owner_id uuid REFERENCES users,
  change text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX moderation_log_by_time ON moderation_log (created_at, id);
