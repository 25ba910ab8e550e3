export default `
CREATE TABLE contracts (
  id uuid PRIMARY KEY,
  number text NOT NULL,
  number_key text GENERATED ALWAYS AS (lower(normalize(number, NFKC))) STORED UNIQUE,
  client_id uuid NOT NULL REFERENCES clients,
  store_id uuid REFERENCES stores,
  parent_id uuid REFERENCES contracts,
  partner_id uuid REFERENCES partners,
  renewed_from_id uuid REFERENCES contracts,
  start_date date NOT NULL,
  end_date date NOT NULL,
  cycle text NOT NULL CHECK (cycle IN ('monthly', 'quarterly')),
  client_fee_cents bigint NOT NULL CHECK (client_fee_cents BETWEEN 0 AND 10000000000),
  payable_cents bigint NOT NULL CHECK (payable_cents BETWEEN 0 AND 10000000000),
  partner_share_pct numeric(5, 2) NOT NULL CHECK (partner_share_pct BETWEEN 0 AND 100),
  payment_term_days integer NOT NULL CHECK (payment_term_days BETWEEN 0 AND 180),
  first_billing_month text COLLATE "C",
  -- The bills of dropped cycles that an early end could not void.
  kept_bill_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('draft', 'active', 'ended', 'voided')),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (end_date > start_date)
);
CREATE INDEX contracts_created ON contracts (created_at, id);
CREATE INDEX contracts_client ON contracts (client_id, created_at, id);
CREATE INDEX contracts_store ON contracts (store_id);
CREATE INDEX contracts_parent ON contracts (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX contracts_partner ON contracts (partner_id, client_id);
CREATE UNIQUE INDEX contracts_one_renewal ON contracts (renewed_from_id)
  WHERE renewed_from_id IS NOT NULL AND status <> 'voided';
CREATE INDEX contracts_active_end ON contracts (end_date, id) WHERE status = 'active';

-- One row per reminder that was written. A changed end date gets its own reminders.
CREATE TABLE renewal_reminders (
  contract_id uuid REFERENCES contracts,
  end_date date,
  lead_days integer,
  PRIMARY KEY (contract_id, end_date, lead_days)
);
`;
