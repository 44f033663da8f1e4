export const sql = `
CREATE INDEX ON routines (cover_media_id);

-- Lets a catalogue page read its chapters' ids and lengths from the index alone.
CREATE INDEX ON chapters (routine_id, "order") INCLUDE (id, start_ms, end_ms) WHERE deleted_at IS NULL;
`;
