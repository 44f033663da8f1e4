export const sql = `
CREATE TABLE subscriptions (
  store_name text NOT NULL,
  external_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_test_purchase boolean NOT NULL,
  product_id text NOT NULL,
  is_active boolean NOT NULL,
  expires_at timestamptz,
  will_renew boolean NOT NULL,
  needs_acknowledgement boolean NOT NULL,
  replaced_external_id text,
  checked_at timestamptz NOT NULL,
  attempted_at timestamptz NOT NULL,
  PRIMARY KEY (store_name, external_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (replaced_external_id) WHERE replaced_external_id IS NOT NULL;
CREATE INDEX ON subscriptions (checked_at) WHERE needs_acknowledgement;
`;
