export default `
CREATE TABLE partners (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  name_key text GENERATED ALWAYS AS (lower(normalize(name, NFKC))) STORED,
  contact_phone text NOT NULL,
  default_share_pct numeric(5, 2) NOT NULL CHECK (default_share_pct BETWEEN 0 AND 100),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  name_key text GENERATED ALWAYS AS (lower(normalize(display_name, NFKC))) STORED,
  role text NOT NULL CHECK (role IN ('admin', 'finance', 'business', 'partner', 'engineer')),
  partner_id uuid REFERENCES partners,
  active boolean NOT NULL,
  language text NOT NULL CHECK (language IN ('en', 'zh')),
  notifications_enabled boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK ((role = 'partner') = (partner_id IS NOT NULL))
);

CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  wrong_attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
