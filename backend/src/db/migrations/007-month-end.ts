export default `
-- A row closes its month and every earlier one.
CREATE TABLE closed_periods (
  month text COLLATE "C" PRIMARY KEY
);

CREATE TABLE statement_reviews (
  id uuid PRIMARY KEY,
  partner_id uuid NOT NULL REFERENCES partners,
  month text COLLATE "C" NOT NULL,
  decision text NOT NULL CHECK (decision IN ('confirmed', 'disputed')),
  comment text NOT NULL,
  -- The statement's figures at the time of the review.
  figures jsonb NOT NULL,
  reviewed_by uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL
);
CREATE INDEX statement_reviews_partner ON statement_reviews (partner_id, month);

CREATE INDEX bills_unpaid ON bills (kind, period_month, due_date, id)
  INCLUDE (amount_cents, paid_cents, balance_cents, voided, client_id, partner_id)
  WHERE balance_cents > 0;
CREATE INDEX bills_written_off ON bills (kind, written_off_on) WHERE written_off_on IS NOT NULL;
CREATE INDEX payments_client ON payments (client_id, paid_on) INCLUDE (amount_cents)
  WHERE kind = 'receivable' AND NOT voided;
CREATE INDEX payments_partner ON payments (partner_id, paid_on) INCLUDE (amount_cents, bill_id, kind)
  WHERE partner_id IS NOT NULL AND NOT voided;
`;
