export const sql = `
-- A deleted session keeps only its key, as a tombstone: every other column is null.
CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  chapter_id uuid REFERENCES chapters,
  mode text,
  tempo double precision,
  duration_sec integer,
  score integer CHECK (score BETWEEN 0 AND 100),
  calories_kcal double precision,
  started_at timestamptz(3),
  tips text[],
  PRIMARY KEY (user_id, id),
  CHECK (num_nulls(chapter_id, mode, tempo, duration_sec, started_at, tips) IN (0, 6))
);
CREATE INDEX ON sessions (user_id, started_at DESC, id DESC) WHERE started_at IS NOT NULL;
CREATE INDEX ON sessions (chapter_id);

CREATE TABLE chapter_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  chapter_id uuid NOT NULL REFERENCES chapters,
  stage text NOT NULL,
  best_score integer NOT NULL CHECK (best_score BETWEEN 0 AND 100),
  highest_tempo double precision NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, chapter_id)
);
CREATE INDEX ON chapter_progress (chapter_id);
`;
