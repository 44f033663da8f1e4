export const sql = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  display_name varchar(40) NOT NULL CHECK (display_name <> ''),
  level text NOT NULL,
  favourite_styles text[] NOT NULL,
  weight_kg double precision CHECK (weight_kg BETWEEN 30 AND 250),
  save_history boolean NOT NULL,
  is_editor boolean NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
