export default `
-- A bill has no status column: its status depends on the date and is derived on every read.
CREATE TABLE bills (
  id uuid PRIMARY KEY,
  contract_id uuid NOT NULL REFERENCES contracts,
  -- client_id and partner_id are copied from the contract, so that totals need no join.
  client_id uuid NOT NULL,
  partner_id uuid,
  kind text COLLATE "C" NOT NULL CHECK (kind IN ('receivable', 'payable', 'partner_share')),
  period_month text COLLATE "C" NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents BETWEEN 0 AND 10000000000),
  paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents >= 0),
  written_off_cents bigint NOT NULL DEFAULT 0 CHECK (written_off_cents >= 0),
  written_off_on date,
  due_date date NOT NULL,
  voided boolean NOT NULL DEFAULT false,
  balance_cents bigint GENERATED ALWAYS AS
    (CASE WHEN voided THEN 0 ELSE amount_cents - paid_cents - written_off_cents END) STORED,
  share_basis jsonb,
  -- The record_id of the one audit event that covers all bills of a generation run.
  generation_id uuid,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT bills_not_overpaid CHECK (paid_cents + written_off_cents <= amount_cents),
  CONSTRAINT bills_voided_unpaid CHECK (NOT voided OR paid_cents + written_off_cents = 0),
  CONSTRAINT bills_write_off_covers_balance
    CHECK (written_off_cents IN (0, amount_cents - paid_cents)),
  CHECK ((written_off_cents > 0) = (written_off_on IS NOT NULL)),
  CHECK ((kind = 'partner_share') = (partner_id IS NOT NULL))
);
-- One non-voided bill per contract, period and kind: NULLs, here the voided bills, never conflict.
CREATE UNIQUE INDEX bills_one_per_period
  ON bills (contract_id, period_month, kind, nullif(voided, true));
-- The order of the bill list. The last two keys let a page skip other bills inside the index.
CREATE INDEX bills_period ON bills (period_month, id, kind, due_date) INCLUDE (contract_id);
-- The included columns let the totals of a filter run without table access.
CREATE INDEX bills_totals ON bills (kind, period_month)
  INCLUDE (amount_cents, paid_cents, balance_cents, contract_id) WHERE NOT voided;
CREATE INDEX bills_client ON bills (client_id, kind, period_month, id)
  INCLUDE (amount_cents, paid_cents, balance_cents, voided);
CREATE INDEX bills_partner ON bills (partner_id, period_month, id)
  INCLUDE (amount_cents, paid_cents, balance_cents, voided, contract_id, client_id, kind)
  WHERE partner_id IS NOT NULL;
CREATE INDEX bills_due_date ON bills (due_date, kind);
CREATE INDEX bills_voided ON bills (period_month, id) WHERE voided;

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  bill_id uuid NOT NULL REFERENCES bills,
  -- kind, client_id and partner_id are copied from the bill, so that reports need no join.
  client_id uuid NOT NULL,
  partner_id uuid,
  kind text COLLATE "C" NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  paid_on date NOT NULL,
  reference text NOT NULL,
  recorded_by uuid NOT NULL REFERENCES users,
  voided boolean NOT NULL DEFAULT false,
  void_reason text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX payments_bill ON payments (bill_id);
CREATE INDEX payments_report ON payments (kind, paid_on) INCLUDE (amount_cents, bill_id)
  WHERE NOT voided;
`;
