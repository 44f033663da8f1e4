export const sql = `
CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  provider text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  encrypted_refresh_token text,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE authorization_attempts (
  state_hash text PRIMARY KEY,
  provider text NOT NULL,
  redirect_uri text NOT NULL,
  app_state text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_grants (
  code_hash text PRIMARY KEY,
  code_challenge text NOT NULL,
  provider text NOT NULL,
  encrypted_identity text NOT NULL,
  expires_at timestamptz NOT NULL
);
`;
