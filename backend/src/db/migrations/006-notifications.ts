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
CREATE INDEX notifications_unread ON notifications (user_id, at, id)
  INCLUDE (target_type, target_id) WHERE NOT read;
-- Deleting a draft also deletes its notifications.
CREATE INDEX notifications_contract ON notifications (target_id) WHERE target_type = 'contract';

-- The reminders that have been written. Bills are never deleted, so bill_id needs no foreign key,
-- whose check would lock each of the bills that fall due together.
CREATE TABLE bill_reminders (
  bill_id uuid NOT NULL,
  type text COLLATE "C" NOT NULL CHECK (type IN ('due_soon', 'overdue')),
  PRIMARY KEY (bill_id, type)
);

-- The company's date on which each daily job last completed.
CREATE TABLE daily_job_runs (
  name text PRIMARY KEY,
  last_run_date date NOT NULL
);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
`;
