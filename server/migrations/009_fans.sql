-- Who likes a work, as a bit for each member of a panel. The recommendations job fills it.
CREATE TABLE work_fans (
  work_id uuid PRIMARY KEY,
  fans bytea NOT NULL
);
