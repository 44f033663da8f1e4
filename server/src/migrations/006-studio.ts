export const sql = `
CREATE TABLE routine_drafts (
  routine_id uuid PRIMARY KEY REFERENCES routines ON DELETE CASCADE,
  content jsonb NOT NULL,
  revision integer NOT NULL,
  part_revisions jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON routine_drafts (created_at DESC, routine_id DESC);

CREATE TABLE media_jobs (
  id serial PRIMARY KEY,
  routine_id uuid NOT NULL REFERENCES routines ON DELETE CASCADE,
  task jsonb NOT NULL,
  status text NOT NULL,
  progress double precision NOT NULL,
  failure text,
  attempt_count integer NOT NULL
);
CREATE INDEX ON media_jobs (routine_id);

CREATE TABLE unused_media (
  media_id text PRIMARY KEY,
  unused_since timestamptz NOT NULL DEFAULT now()
);
`;
