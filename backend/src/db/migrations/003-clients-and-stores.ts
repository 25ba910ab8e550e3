export default `
CREATE TABLE clients (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  name_key text GENERATED ALWAYS AS (lower(normalize(name, NFKC))) STORED,
  contact_name text NOT NULL,
  contact_name_key text GENERATED ALWAYS AS (lower(normalize(contact_name, NFKC))) STORED,
  contact_phone text NOT NULL,
  address text NOT NULL,
  notes text NOT NULL,
  status text NOT NULL CHECK (status IN ('prospect', 'signed', 'terminated')),
  status_reason text,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX clients_created ON clients (created_at, id);

CREATE TABLE stores (
  id uuid PRIMARY KEY,
  client_id uuid NOT NULL REFERENCES clients,
  name text NOT NULL,
  name_key text GENERATED ALWAYS AS (lower(normalize(name, NFKC))) STORED,
  address text NOT NULL,
  engineer_id uuid REFERENCES users,
  partner_id uuid REFERENCES partners,
  stage integer NOT NULL CHECK (stage BETWEEN 1 AND 8),
  stage_updated_at timestamptz(3) NOT NULL,
  archived boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX stores_created ON stores (created_at, id);
CREATE INDEX stores_client ON stores (client_id, created_at, id);
CREATE INDEX stores_engineer ON stores (engineer_id, client_id);
CREATE INDEX stores_partner ON stores (partner_id, client_id);

CREATE TABLE stage_events (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  from_stage integer NOT NULL,
  to_stage integer NOT NULL,
  note text NOT NULL,
  photo_ids uuid[] NOT NULL,
  actor_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL,
  CHECK (abs(to_stage - from_stage) = 1)
);
CREATE INDEX stage_events_store ON stage_events (store_id, at, id);
CREATE INDEX stage_events_photos ON stage_events USING gin (photo_ids);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  author_id uuid NOT NULL REFERENCES users,
  author_partner_id uuid REFERENCES partners,
  body text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX comments_store ON comments (store_id, at, id);
`;
