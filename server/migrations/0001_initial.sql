CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    -- The sum of size_bytes over the account's media, including uploads in progress.
    used_bytes bigint NOT NULL DEFAULT 0 CHECK (used_bytes >= 0),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- The next two tables hold addresses only as HMACs, so they identify nobody who has no account.
CREATE TABLE sign_in_codes (
    email_hmac bytea PRIMARY KEY,
    code_hmac bytea NOT NULL,
    guess_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    limit_name text NOT NULL,
    subject_hmac bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (subject_hmac, limit_name, expires_at);

-- One row per file in MEDIA_DIRECTORY, which is named by the row's id.
--   account_id set,  remote_key null: the upload is in progress.
--   account_id set,  remote_key set:  the file is durably stored.
--   account_id null:                  the file is discarded and awaits removal.
CREATE TABLE media (
    id uuid PRIMARY KEY,
    account_id uuid REFERENCES accounts ON DELETE SET NULL,
    remote_key text COLLATE "C",
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    -- When the file was last uploaded, or a manifest that listed it last expired.
    last_used_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (account_id, remote_key)
);

CREATE TABLE manifests (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    revision uuid NOT NULL,
    -- bytea, because jsonb rejects U+0000 and lone surrogates.
    body bytea NOT NULL,
    body_sha256 bytea NOT NULL,
    created_at timestamptz NOT NULL,
    -- Null for the current revision.
    superseded_at timestamptz,
    UNIQUE (account_id, revision)
);
CREATE UNIQUE INDEX manifests_current_idx ON manifests (account_id) WHERE superseded_at IS NULL;

-- The foreign key to media forbids discarding a file that a manifest lists.
CREATE TABLE manifest_media (
    manifest_id bigint NOT NULL REFERENCES manifests ON DELETE CASCADE,
    account_id uuid NOT NULL,
    remote_key text COLLATE "C" NOT NULL,
    PRIMARY KEY (account_id, remote_key, manifest_id),
    FOREIGN KEY (account_id, remote_key) REFERENCES media (account_id, remote_key)
);
CREATE INDEX ON manifest_media (manifest_id);

CREATE VIEW unreferenced_media AS
SELECT id, account_id, last_used_at
FROM media
WHERE account_id IS NOT NULL
  AND remote_key IS NOT NULL
  AND NOT EXISTS (
      SELECT FROM manifest_media
      WHERE manifest_media.account_id = media.account_id
        AND manifest_media.remote_key = media.remote_key
  );
