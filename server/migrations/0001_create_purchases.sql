-- Up Migration

CREATE TABLE purchases (
  -- SHA-256, in hex, of store, is_sandbox and store_reference.
  id text PRIMARY KEY,
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  is_sandbox boolean NOT NULL,
  -- Apple's transaction id or Google's purchase token.
  store_reference text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A row means that the install has presented a valid receipt for the purchase.
CREATE TABLE purchase_installs (
  purchase_id text NOT NULL REFERENCES purchases ON DELETE CASCADE,
  install_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (purchase_id, install_id)
);
