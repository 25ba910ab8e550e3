export default `
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('bill_due', 'payment_received', 'system')),
  -- The title and body in each language, so that a change of language applies to old rows too.
  translations jsonb NOT NULL,
  target_type text,
  target_id uuid,
  target_params jsonb,
  read boolean NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, at, id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
`;
