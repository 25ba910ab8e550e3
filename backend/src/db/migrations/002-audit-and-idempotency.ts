export default `
CREATE TABLE audit_events (
  id uuid PRIMARY KEY,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  action text NOT NULL,
  actor_id uuid REFERENCES users,
  old_values jsonb NOT NULL,
  new_values jsonb NOT NULL,
  reason text,
  at timestamptz(3) NOT NULL
);
CREATE INDEX audit_events_record ON audit_events (record_id, at, id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  response_body json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
`;
