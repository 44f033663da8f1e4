export const sql = `
CREATE TABLE subscriptions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL
);
CREATE INDEX ON subscriptions (user_id);
`;
