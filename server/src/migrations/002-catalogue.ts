export const sql = `
CREATE TABLE routines (
  id uuid PRIMARY KEY,
  title varchar(80) NOT NULL CHECK (title <> ''),
  style text NOT NULL,
  difficulty text NOT NULL,
  song_credit text NOT NULL,
  cover_media_id text,
  is_free boolean NOT NULL,
  status text NOT NULL,
  published_at timestamptz(3),
  bpm integer NOT NULL,
  met_value double precision NOT NULL,
  joined_media jsonb,
  CHECK (status = 'draft' OR published_at IS NOT NULL)
);
CREATE INDEX ON routines (published_at DESC, id DESC) WHERE status = 'published';

CREATE TABLE chapters (
  id uuid PRIMARY KEY,
  routine_id uuid NOT NULL REFERENCES routines ON DELETE CASCADE,
  "order" integer NOT NULL,
  title text NOT NULL,
  start_ms integer NOT NULL CHECK (start_ms >= 0),
  end_ms integer NOT NULL CHECK (end_ms - start_ms BETWEEN 5000 AND 60000),
  beat_ms double precision NOT NULL,
  first_count_ms double precision NOT NULL,
  video_media_id text,
  pose_track_media_id text,
  deleted_at timestamptz
);
CREATE INDEX ON chapters (routine_id, "order");
`;
